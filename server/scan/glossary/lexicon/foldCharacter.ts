import { Converter } from 'opencc-js/t2cn';

import { foldText } from '@core/text/foldText';

import { memoize } from './memoize';
import { LATIN_SCRIPT, type Script, SCRIPTS } from './scripts';

interface FoldedCharacter {
  /** Empty for a space, a digit, punctuation or a combining mark. */
  letters: string;
  marks: string;
  /** These vowels belong to the next or the previous consonant: no term ends between the two. */
  isLeadingVowel: boolean;
  isTrailingVowel: boolean;
  script: Script;
}

/** Latin accents, Thai tone marks and kana voicing marks: what OCR drops or confuses most. */
const MARK_PATTERN = /[\u0300-\u036f\u0e47-\u0e4c\u3099\u309ađ]/g;
const NON_LETTER_PATTERN = /[^\p{L}\p{M}]/gu;
const THAI_LEADING_VOWEL_PATTERN = /[\u0e40-\u0e44]/;
const TRAILING_VOWEL_PATTERN = /[\u0e30-\u0e3aー]/;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

/** Small kana, characters that OCR confuses, and 餠, which the converter leaves traditional. */
// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ァ: 'ア', ィ: 'イ', ゥ: 'ウ', ェ: 'エ', ォ: 'オ', ッ: 'ツ', ャ: 'ヤ', ュ: 'ユ', ョ: 'ヨ',
  一: 'ー', 力: 'カ', 口: 'ロ', 二: 'ニ', 夕: 'タ', 卜: 'ト', 工: 'エ', 才: 'オ', 八: 'ハ', 千: 'チ',
  井: '丼', 内: '肉', 莱: '菜', 洒: '酒', 餠: '饼',
};

/** Converts Japanese and traditional forms alike, because it passes through the traditional one. */
const simplifyHan = Converter({ from: 'jp', to: 'cn' });

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

export const foldCharacter = memoize((character: string): FoldedCharacter => {
  const unified = simplifyHan(character.toLowerCase()).replace(HIRAGANA_PATTERN, convertToKatakana);
  const replaced = REPLACEMENTS[unified] ?? unified;
  const letters = foldText(replaced).normalize('NFD');
  return {
    letters: letters.replace(MARK_PATTERN, '').replace(NON_LETTER_PATTERN, ''),
    marks: replaced.normalize('NFKD').match(MARK_PATTERN)?.join('') ?? '',
    isLeadingVowel: THAI_LEADING_VOWEL_PATTERN.test(character),
    isTrailingVowel: TRAILING_VOWEL_PATTERN.test(character),
    script: SCRIPTS.find(({ pattern }) => pattern.test(character)) ?? LATIN_SCRIPT,
  };
});
