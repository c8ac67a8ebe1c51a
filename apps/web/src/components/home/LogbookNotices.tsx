import { useLogbookNotices } from '@downroute/client';
import type { ReactElement } from 'react';

import { Button, Notice } from '../ui';

export function LogbookNotices(): ReactElement {
  const { sectorNotice, documentNotice } = useLogbookNotices();
  return (
    <>
      {sectorNotice && (
        <Notice
          {...sectorNotice}
          action={<Button label="Log from roster" variant="text" to="/logbook/roster" />}
        />
      )}
      {documentNotice && (
        <Notice
          {...documentNotice}
          action={<Button label="Open documents" variant="text" to="/documents" />}
        />
      )}
    </>
  );
}
