// Letters that Unicode decomposition leaves unchanged.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** Splits text into lowercase ASCII words without accents or apostrophes. */
export function splitSearchWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’‘ʻ`]/g, '')
      .replace(/[øæœßłđðþıħ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .match(/[a-z0-9]+/g) ?? []
  );
}
