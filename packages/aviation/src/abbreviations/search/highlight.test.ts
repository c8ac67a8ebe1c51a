import { highlightAbbreviation, type HighlightSegment, highlightWords } from './highlight';

function formatSegments(segments: HighlightSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

it('marks a prefix of an abbreviation across its punctuation', () => {
  expect(formatSegments(highlightAbbreviation('A/THR', 2))).toBe('[A/T]HR');
});

it('marks nothing without a match', () => {
  expect(formatSegments(highlightAbbreviation('A/THR'))).toBe('A/THR');
});

it('marks the British plural of a normalized word', () => {
  expect(formatSegments(highlightWords('Nautical metres', ['meter']))).toBe('Nautical [metres]');
});
