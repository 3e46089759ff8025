import { CJK_DIGIT, CJK_MULTIPLIER } from './cjkNumerals';
import { FRACTION_NOTATIONS } from './fractionNotations';
import { NUMBER_END, SUPERSCRIPT_DIGITS } from './patternParts';
import type { ScaleSuffix } from './scaleSuffixes';
import type { TextRange } from '../printedPrice';

/** A number as printed. Its value depends on the currency, which is not known yet. */
export interface NumberToken extends TextRange {
  isCjk: boolean;
  /** The digits and their separators, up to `fractionMark`. */
  digits: string;
  /** What introduces a fraction that is not written as a plain decimal, such as `:` or `€`. */
  fractionMark: string;
  /** The ASCII digits of that fraction; `0` for a dash, and empty without one. */
  fractionDigits: string;
  scaleSuffix?: ScaleSuffix;
}

/** A Hangul digit is also a common syllable, so it counts only beside a multiplier. */
const HAN_DIGIT = `(?:(?![가-힣])${CJK_DIGIT})`;
const CJK_COEFFICIENT = `(?:\\d{1,4}(?:[.,]\\d{1,3})?|${HAN_DIGIT}?${CJK_DIGIT})`;
const CJK_TERM = `${CJK_COEFFICIENT}?${CJK_MULTIPLIER}(?: (?=\\d{1,4}[천백원千百円]))?`;
const CJK_NUMBER = `(?:${CJK_TERM}){1,8}${CJK_COEFFICIENT}?|${HAN_DIGIT}(?:[,、]?${HAN_DIGIT}){0,8}`;
/** Dish names contain numerals too (三文鱼, 만두, 套餐一), so only a currency word may follow one. */
const CJK_NUMBER_END = '(?=[円圓圆元块塊원]|[^\\d\\u3040-\\ud7af]|$)(?! ?[¥₩$] ?\\d)';
/** A name that ends in a multiplier, such as 불백, is not part of the digits after it. */
const CJK_NUMBER_START = `(?!${CJK_MULTIPLIER} ?\\d)`;

const SPACE_GROUPED_NUMBER = `[1-9]\\d{0,2}(?: \\d{3}){1,5}(?:[.,]\\d+)?${NUMBER_END}`;
/** Used in Iran. The final zeros distinguish it from a list of prices. */
const SLASH_GROUPED_NUMBER = `[1-9]\\d{0,2}(?:/\\d{3}){0,3}/000${NUMBER_END}`;
/** A dot after a word or after another dot ends an abbreviation or a dot leader. */
const FRACTION_ONLY_NUMBER = `(?<=^|[\\s$£€(-])(?<![.,] )[.,](?!000)\\d{1,3}${NUMBER_END}`;
const SEPARATED_NUMBER = "\\d(?:[.,']?\\d)*";
const DECIMAL_NUMBER = [
  SPACE_GROUPED_NUMBER,
  SLASH_GROUPED_NUMBER,
  FRACTION_ONLY_NUMBER,
  SEPARATED_NUMBER,
].join('|');

const FRACTION = Object.values(FRACTION_NOTATIONS).join('|');
const FRACTION_MARK_PATTERN = new RegExp(`[^\\d .${SUPERSCRIPT_DIGITS}]+`);

const NUMBER_PATTERN = new RegExp(
  `${CJK_NUMBER_START}(${CJK_NUMBER})${CJK_NUMBER_END}|(${DECIMAL_NUMBER})(${FRACTION})?`,
  'g'
);

function getFractionDigits(fraction: string): string {
  const digits = fraction.replace(/\D/g, (character) =>
    SUPERSCRIPT_DIGITS.includes(character) ? String(SUPERSCRIPT_DIGITS.indexOf(character)) : ''
  );
  return digits || '0';
}

/** Returns the numbers in `text`, which is the output of `normalizeCharacters`. */
export function findNumberTokens(text: string): NumberToken[] {
  return Array.from(text.matchAll(NUMBER_PATTERN), (match) => {
    const [tokenText, cjkDigits, decimalDigits = '', fraction = ''] = match;
    return {
      start: match.index,
      end: match.index + tokenText.length,
      isCjk: cjkDigits !== undefined,
      digits: cjkDigits ?? decimalDigits,
      fractionMark: FRACTION_MARK_PATTERN.exec(fraction)?.[0] ?? '',
      fractionDigits: fraction && getFractionDigits(fraction),
    };
  });
}
