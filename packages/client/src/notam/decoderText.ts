import { formatAge, formatNotamCount } from '@downroute/aviation';

import type { RecentPaste } from './useRecentPastes';

export const NOTAM_DECODER_TEXT = {
  placeholder: 'One notice or a whole briefing: ICAO, FAA, Lido, SNOWTAM…',
  fileRow: { title: 'Open a text file', subtitle: 'A saved briefing, up to 2 MB' },
  exampleRow: { title: 'Try an example', subtitle: 'Closures, a schedule and a SNOWTAM' },
  emptyState: {
    title: 'Nothing decoded yet',
    message:
      'Paste a briefing to read it in plain English, by airport and with the most severe notices first.',
  },
  exampleNotice: 'Example: these notices are invented',
  skippedLinesNote: 'These lines were read as page or section headings, not as part of a NOTAM.',
};

/** "12 NOTAMs" and the age of the paste. */
export function describeRecentPaste({ notamCount, pastedAt }: RecentPaste, now: Date): string {
  return `${formatNotamCount(notamCount)} · ${formatAge(new Date(pastedAt), now)}`;
}

export function formatSkippedLineCount(lineCount: number): string {
  return lineCount === 1 ? '1 heading line skipped' : `${lineCount} heading lines skipped`;
}

export function formatDecodingProgress(fraction: number): string {
  return fraction === 0 ? 'Decoding…' : `Decoding… ${Math.floor(fraction * 100)}%`;
}
