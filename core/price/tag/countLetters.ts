const LETTER_PATTERN = /[a-z\u00c0-\u1fff]/gi;
const CJK_CHARACTER_PATTERN = /[\u3040-\ud7af]/g;
const LETTERS_PER_CJK_CHARACTER = 2;

export function countLetters(text: string): number {
  const letterCount = text.match(LETTER_PATTERN)?.length ?? 0;
  const cjkCharacterCount = text.match(CJK_CHARACTER_PATTERN)?.length ?? 0;
  return letterCount + LETTERS_PER_CJK_CHARACTER * cjkCharacterCount;
}
