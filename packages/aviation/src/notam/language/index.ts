import type { NotamBody, NotamInterpretation } from './types';

export type * from './types';

export function interpretNotamBody({ text }: NotamBody): NotamInterpretation {
  return {
    segments: [{ kind: 'text', text }],
    plainText: text,
    unknownTerms: [],
    wordCount: text.split(/\s+/).length,
    unknownWordCount: 0,
    summary: text.split('\n', 1)[0] ?? '',
    category: 'other',
    severity: 'information',
    runways: [],
    taxiways: [],
    closures: [],
  };
}
