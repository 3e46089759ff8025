import { CJK_COUNTERS, MEASURE_UNITS } from './measureUnits';
import { NUMBER_END, WORD_END } from './patternParts';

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
const MONTH_NAME =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?';
const WRITTEN_DATE = `\\d\\d?(?:\\.? (?:${MONTH_NAME})\\.?|,) 20[2-4]\\d`;
const TIME = `${CLOCK}(?::\\d\\d| ?- ?${CLOCK})|\\d\\d?(?:[:.]\\d\\d)? ?(?:am|pm|uhr)${WORD_END}`;
const PHONE_NUMBER =
  '\\d{2,5}(?:-\\d{2,8}){2,4}|\\d{3,4}-\\d{4,8}|\\(\\d{2,4}\\) ?\\d[\\d -]{6,10}';
const INTERNATIONAL_PHONE_NUMBER = '\\+\\d(?:[ ()-]{0,2}\\d){8,13}';
const SPACED_PHONE_NUMBER = `0(?:\\d(?: \\d\\d){4}|\\d{2,4} \\d{7,8})${NUMBER_END}`;
const SERIAL_NUMBER = `(?:[#№]|\\bn[or]\\.) ?\\d{1,12}${NUMBER_END}`;
/** EAN-13 and UPC-A, as printed below the bars. Round numbers are a quantity and two prices. */
const SPACED_BARCODE = `\\d (?:\\d{6} \\d{6}(?<!00)|\\d{5} \\d{5} \\d)${NUMBER_END}`;
const PORTION = `1/[2348]${NUMBER_END}`;

const NON_PRICES = [
  MEASURE,
  SPACED_LETTER_MEASURE,
  COUNT,
  PORTION,
  `(?:${DATE}|${WRITTEN_DATE}|${MONTH_AND_YEAR})${NUMBER_END}(?: {0,2}${CLOCK}(?::\\d\\d)?)?`,
  TIME,
  PHONE_NUMBER,
  INTERNATIONAL_PHONE_NUMBER,
  SPACED_PHONE_NUMBER,
  SERIAL_NUMBER,
  SPACED_BARCODE,
];
const NON_PRICE_PATTERN = new RegExp(
  `(?=[\\d(+#№n])(?<!\\d[.,]?)(?:${NON_PRICES.join('|')})`,
  'gi'
);

/** Replaces the measures, counts, dates, times and phone numbers in `text` with as many spaces. */
export function maskNonPrices(text: string): string {
  return text.replace(NON_PRICE_PATTERN, (match) => ' '.repeat(match.length));
}
