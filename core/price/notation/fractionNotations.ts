import { NUMBER_END, SUPERSCRIPT_DIGITS, WORD_END } from './patternParts';

const AFTER_INTEGER = '(?<![.,]\\d\\d?)';
/** In "€ 12 € 15" and "for 2 €45", the symbol after the integer starts another price. */
const NO_LEADING_EURO = '(?<!(?:€|euro) ?\\d{1,6})(?! €\\d)';
const MAJOR_UNIT = '(?:€|euros?|zł|грн|руб|р)\\.?';
const MINOR_UNIT = `(?:cents?|gr|коп|к)${WORD_END}`;

/** The ways to print a fraction after an integer, other than as plain decimals. */
export const FRACTION_NOTATIONS = {
  /** 89,- */
  dash: '[.,:/][-=]{1,2}(?!\\d)',
  /** 18⁹⁵ */
  superscript: `[.,€]? ?[${SUPERSCRIPT_DIGITS}]{2,3}(?![${SUPERSCRIPT_DIGITS}])`,
  /** 24:90 */
  colon: ':\\d\\d(?!:?\\d)',
  /** 12 ,50 */
  detachedMark: `${AFTER_INTEGER}(?: ,| [.,] )\\d\\d${NUMBER_END}`,
  /** 7€90, but not the list $5$10 */
  symbol: `${AFTER_INTEGER}(?<![€$£]\\d{1,6})[€$£]\\d\\d?${NUMBER_END}(?![€$£%]|[cm]l|g)`,
  /** 199 руб. 90 коп. and 1 € 50 */
  units: `${AFTER_INTEGER}${NO_LEADING_EURO} ?${MAJOR_UNIT} ?\\d\\d(?: ?${MINOR_UNIT}|$)`,
  /** 12 DT 500 */
  millimes: ' ?DT ?\\d{3}$',
  /** 3元5角 */
  jiao: '[元块]\\d[角毛]|块\\d(?!\\S)',
  /** 1tr2, which is 1.2 million dong */
  million: `tr\\d{1,3}${NUMBER_END}${WORD_END}`,
};
