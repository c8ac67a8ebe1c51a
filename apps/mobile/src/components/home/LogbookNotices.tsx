import { useLogbookNotices } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../ui';

export function LogbookNotices(): ReactElement {
  const navigation = useNavigation();
  const { sectorNotice, documentNotice } = useLogbookNotices();
  return (
    <>
      {sectorNotice && (
        <Notice {...sectorNotice} icon="book-outline" onPress={() => navigation.navigate('LogFromRoster')} />
      )}
      {documentNotice && (
        <Notice {...documentNotice} icon="id-card-outline" onPress={() => navigation.navigate('Documents')} />
      )}
    </>
  );
}
