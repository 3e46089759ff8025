const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` in lower case, without accents and compatibility forms, for comparison. */
export function foldText(text: string): string {
  // Hermes delegates normalize() to the operating system, so ASCII text bypasses it.
  return text.toLowerCase().replace(NON_ASCII_PATTERN, (characters) =>
    characters
      .normalize('NFKD')
      .toLowerCase()
      .replace(ACCENT_PATTERN, '')
      .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
      .normalize('NFC')
  );
}
