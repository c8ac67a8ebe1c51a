import { DAY_MS, MINUTE_MS } from '@downroute/aviation';
import { useDocuments } from '../documents/hooks';
import { formatCount } from '../roster/dutyText';
import { useNow } from '../session/hooks';
import { useUnloggedSectors } from './hooks';

/** Older sectors stay in "Log from roster" without a reminder on Home. */
const RECENT_SECTOR_MS = 14 * DAY_MS;

interface LogbookNotices {
  sectorNotice?: { title: string; message: string };
  documentNotice?: { title: string; message: string; tone: 'error' | 'warning' };
}

/** Returns what Home says about unlogged sectors and about the most urgent document. */
export function useLogbookNotices(): LogbookNotices {
  const now = useNow(MINUTE_MS);
  const sectors = useUnloggedSectors();
  const [latestSector] = sectors;
  const [urgentDocument, ...otherDocuments] = useDocuments().filter(
    ({ expiry }) => expiry.status !== 'valid',
  );
  return {
    sectorNotice:
      latestSector && now.getTime() - latestSector.sta.getTime() < RECENT_SECTOR_MS
        ? {
            title: `${formatCount(sectors.length, 'flight')} to log`,
            message: `Latest: ${latestSector.dep} → ${latestSector.arr}`,
          }
        : undefined,
    documentNotice: urgentDocument && {
      tone: urgentDocument.expiry.status === 'expired' ? 'error' : 'warning',
      title: urgentDocument.name,
      message:
        urgentDocument.expiry.text +
        (otherDocuments.length > 0 ? ` · ${otherDocuments.length} more to renew` : ''),
    },
  };
}
