import { formatUtcDateTime } from '../../time/format';
import type { DecodedNotam } from '../types';
import { listNotamDetails } from './details';
import { describeHiddenNotams, type NotamList } from './notamList';
import { describeNotamStatus } from './statusLabel';

const SHARED_DETAIL_LABELS = ['From', 'Until', 'Schedule', 'Limits'];
const DISCLAIMER = 'Decoded by Downroute. Not for navigational use.';

function formatNotam(notam: DecodedNotam, at: Date): string {
  const title = [...notam.locations, notam.id].filter(Boolean).join(' ');
  const details = listNotamDetails(notam).filter(({ label }) => SHARED_DETAIL_LABELS.includes(label));
  return [
    title ? `${title}: ${notam.summary}` : notam.summary,
    `At ${formatUtcDateTime(at)}: ${describeNotamStatus(notam, at).label}`,
    notam.plainText,
    ...details.map(({ label, value }) => `${label}: ${value}`),
    ...notam.warnings,
    `Original:\n${notam.rawText}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The decoding of `notam` with its original, as text to copy or share. */
export function formatNotamForSharing(notam: DecodedNotam, at: Date): string {
  return `${formatNotam(notam, at)}\n\n${DISCLAIMER}`;
}

/** The visible notices of `list`, and what its filter hides, as text to copy or share. */
export function formatNotamListForSharing(list: NotamList, at: Date): string {
  const notams = new Set(list.groups.flatMap((group) => group.items.map((item) => item.notam)));
  const paragraphs = [...notams].map((notam) => formatNotam(notam, at));
  return [...paragraphs, describeHiddenNotams(list), DISCLAIMER].filter(Boolean).join('\n\n');
}
