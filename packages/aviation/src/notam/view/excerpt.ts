import type { TextSegment } from '../language';

const EXCERPT_LENGTH = 280;
/** A text is shortened only when that hides more than a line or two. */
const MIN_LENGTH_TO_SHORTEN = 400;

/** Returns the start of a long text, cut between words, or undefined when the whole text is short. */
export function createExcerpt(segments: readonly TextSegment[]): TextSegment[] | undefined {
  if (segments.reduce((length, { text }) => length + text.length, 0) < MIN_LENGTH_TO_SHORTEN)
    return undefined;
  const excerpt: TextSegment[] = [];
  let remainingLength = EXCERPT_LENGTH;
  for (const segment of segments) {
    if (segment.text.length > remainingLength) {
      const words =
        segment.kind === 'text' ? segment.text.slice(0, remainingLength).replace(/\s*\S*$/, '') : '';
      excerpt.push({ kind: 'text', text: `${words}…` });
      break;
    }
    excerpt.push(segment);
    remainingLength -= segment.text.length;
  }
  return excerpt;
}
