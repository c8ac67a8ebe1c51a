import { DAY_MS, MINUTE_MS } from '@downroute/aviation';
import { useDocuments, useNow, useUnloggedSectors } from '@downroute/client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../ui';

/** Older sectors stay in "Log from roster" without a reminder on Home. */
const RECENT_SECTOR_MS = 14 * DAY_MS;

export function LogbookNotices(): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const sectors = useUnloggedSectors();
  const [latestSector] = sectors;
  const [urgentDocument, ...otherDocuments] = useDocuments().filter(
    ({ expiry }) => expiry.status !== 'valid',
  );

  return (
    <>
      {latestSector && now.getTime() - Date.parse(latestSector.sta) < RECENT_SECTOR_MS && (
        <Notice
          icon="book-outline"
          title={`${sectors.length} ${sectors.length === 1 ? 'flight' : 'flights'} to log`}
          message={`Latest: ${latestSector.dep} → ${latestSector.arr}`}
          onPress={() => navigation.navigate('LogFromRoster')}
        />
      )}
      {urgentDocument && (
        <Notice
          tone={urgentDocument.expiry.status === 'expired' ? 'error' : 'warning'}
          icon="id-card-outline"
          title={urgentDocument.name}
          message={
            urgentDocument.expiry.text +
            (otherDocuments.length > 0 ? ` · ${otherDocuments.length} more to renew` : '')
          }
          onPress={() => navigation.navigate('Documents')}
        />
      )}
    </>
  );
}
