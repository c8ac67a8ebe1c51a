/** Replaces each run of white space with one space. Single spaces do not match, since each match is slow on Hermes. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s\s+|[^\S ]/g, ' ');
}
