import { CJK_COUNTERS, MEASURE_UNITS } from './measureUnits';
import { WORD_LETTER } from '../../text/wordLetter';

const WORD_END = `(?!${WORD_LETTER})`;
const QUANTITY = '\\d{1,6}(?:[.,]\\d{1,3})?';
const CLOCK = '\\d\\d?:\\d\\d';

const MEASURE = `${QUANTITY}(?: ?(?:${MEASURE_UNITS.join('|')})|[gl])${WORD_END}`;
/** A detached G after two decimals is a tax class, and an L between two prices is a size. */
const TAX_CLASS = '\\d{1,6}[.,]\\d\\d g';
const SIZE_LIST = `(?<=\\b[smr] )${QUANTITY} l`;
const SPACED_LETTER_MEASURE = `(?!${TAX_CLASS}|${SIZE_LIST})${QUANTITY} [gl]${WORD_END}`;
const COUNT = `\\d{1,4}[${CJK_COUNTERS}]|\\d\\d?(?:月| ?[x×]${WORD_END})`;
const MONTH_AND_YEAR = '[01]?\\d/20[2-4]\\d';
const DATE = '\\d{1,4}[-/]\\d\\d?[-/](?:20)?\\d\\d|\\d{1,4}\\.\\d\\d?\\.\\d{2,4}';
const TIME = `${CLOCK}(?::\\d\\d| ?- ?${CLOCK})|\\d\\d?(?:[:.]\\d\\d)? ?(?:am|pm|uhr)${WORD_END}`;
const PHONE_NUMBER =
  '\\d{2,5}(?:-\\d{2,8}){2,4}|\\d{3,4}-\\d{4,8}|\\(\\d{2,4}\\) ?\\d[\\d -]{6,10}';
const INTERNATIONAL_PHONE_NUMBER = '\\+\\d(?:[ ()-]{0,2}\\d){8,13}';
const SERIAL_NUMBER = '(?:[#№]|\\bn[or]\\.) ?\\d{1,12}(?![.,]?\\d)';

const NON_PRICES = [
  MEASURE,
  SPACED_LETTER_MEASURE,
  COUNT,
  `(?:${DATE}|${MONTH_AND_YEAR})(?![.,]?\\d)(?: {0,2}${CLOCK}(?::\\d\\d)?)?`,
  TIME,
  PHONE_NUMBER,
  INTERNATIONAL_PHONE_NUMBER,
  SERIAL_NUMBER,
];
const NON_PRICE_PATTERN = new RegExp(
  `(?=[\\d(+#№n])(?<!\\d[.,]?)(?:${NON_PRICES.join('|')})`,
  'gi'
);

/** Replaces the measures, counts, dates, times and phone numbers in `text` with as many spaces. */
export function maskNonPrices(text: string): string {
  return text.replace(NON_PRICE_PATTERN, (match) => ' '.repeat(match.length));
}
