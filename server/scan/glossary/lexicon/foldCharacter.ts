import { Converter } from 'opencc-js/t2cn';

import { memoize } from './memoize';
import { LATIN_SCRIPT, type Script, SCRIPTS } from './scripts';

interface FoldedCharacter {
  /** Empty for a space, a digit, punctuation or a combining mark. */
  letters: string;
  marks: string;
  script: Script;
}

/** Latin accents, Thai tone marks and kana voicing marks: what OCR drops or confuses most. */
const MARK_PATTERN = /[\u0300-\u036f\u0e47-\u0e4c\u3099\u309a]/g;
const NON_LETTER_PATTERN = /[^\p{L}\p{M}]/gu;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 0x60;

/** Letters that Unicode does not decompose, small kana, and kana that OCR reads as Han. */
// prettier-ignore
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss', œ: 'oe', æ: 'ae', đ: 'd\u0335', ı: 'i',
  ァ: 'ア', ィ: 'イ', ゥ: 'ウ', ェ: 'エ', ォ: 'オ', ッ: 'ツ', ャ: 'ヤ', ュ: 'ユ', ョ: 'ヨ',
  一: 'ー', 力: 'カ', 口: 'ロ', 二: 'ニ', 夕: 'タ', 卜: 'ト', 工: 'エ', 才: 'オ', 八: 'ハ', 千: 'チ', 井: '丼',
};

/** Converts Japanese and traditional forms alike, because it passes through the traditional one. */
const simplifyHan = Converter({ from: 'jp', to: 'cn' });

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

export const foldCharacter = memoize((character: string): FoldedCharacter => {
  const unified = simplifyHan(character.toLowerCase()).replace(HIRAGANA_PATTERN, convertToKatakana);
  const decomposed = (REPLACEMENTS[unified] ?? unified).normalize('NFKD');
  return {
    letters: decomposed.replace(MARK_PATTERN, '').replace(NON_LETTER_PATTERN, ''),
    marks: decomposed.match(MARK_PATTERN)?.join('') ?? '',
    script: SCRIPTS.find(({ pattern }) => pattern.test(character)) ?? LATIN_SCRIPT,
  };
});
