import { BOUNDARY, type Token } from './tokens';
import type { NotamInterpretation, TextSegment } from './types';

type JoinedText = Pick<
  NotamInterpretation,
  'segments' | 'plainText' | 'unknownTerms' | 'wordCount' | 'unknownWordCount' | 'foreignWordCount'
>;

/** A name or an identifier that the context proved once is known wherever else it occurs in the notice. */
function resolveRepeatedNames(first: Token): boolean {
  const provenTokens = new Map<string, Token>();
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.role === 'name' || token.role === 'identifier') provenTokens.set(token.raw, token);
  }
  let hasResolved = false;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const proven = token.role === 'unknown' && provenTokens.get(token.raw);
    if (!proven) continue;
    token.role = proven.role;
    token.text = proven.text;
    hasResolved = true;
  }
  return hasResolved;
}

function joinSegments(first: Token): JoinedText {
  const segments: TextSegment[] = [];
  const unknownWords: string[] = [];
  let plainText = '';
  let pendingText = '';
  let wordCount = 0;
  let foreignWordCount = 0;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { role, text } = token;
    const gap = token.isRaggedCell ? token.gap.replace('| ', '') : token.gap;
    if (token.shape === 'word' && role !== 'link') {
      if (role === 'foreign') foreignWordCount++;
      else wordCount++;
    }
    if (role !== 'term' && role !== 'unknown') {
      pendingText += gap + text;
      continue;
    }
    pendingText += gap;
    if (pendingText) segments.push({ kind: 'text', text: pendingText });
    plainText += pendingText + text;
    pendingText = '';
    if (role === 'unknown') unknownWords.push(token.raw);
    const abbreviation = role === 'term' ? token.lexeme.abbreviation : undefined;
    segments.push(abbreviation ? { kind: 'term', text, abbreviation } : { kind: 'unknown', text });
  }
  if (pendingText) segments.push({ kind: 'text', text: pendingText });
  return {
    segments,
    plainText: plainText + pendingText,
    unknownTerms: unknownWords.length > 1 ? [...new Set(unknownWords)] : unknownWords,
    wordCount,
    unknownWordCount: unknownWords.length,
    foreignWordCount,
  };
}

/** Joins the rendered tokens into segments and counts their words. */
export function buildText(first: Token): JoinedText {
  const text = joinSegments(first);
  return text.unknownWordCount > 0 && resolveRepeatedNames(first) ? joinSegments(first) : text;
}
