import { WORD_END } from './patternParts';
import { CURRENCY_CODES_BY_SYMBOL } from '../symbol/symbolIndex';

export interface ScaleSuffix {
  /** Matches the number and its suffix. */
  pattern: RegExp;
  factor: number;
  currencyCodes?: readonly string[];
  /** The suffix has another meaning unless the source currency is one of `currencyCodes`. */
  needsHint?: boolean;
}

const SHORT_NUMBER = '\\d{1,4}(?:[.,]\\d{1,3})?';
const THOUSAND_WORDS = 'rb|ribu|nghìn|ngàn|mil|тыс|tys|ezer|bin(?= ?(?:tl|lira|₺))|[أا]لف';
const MILLION_WORDS = 'jt|juta|triệu|млн|mln|mio|millions?|millón|millones|milyon|مليون';
const TOMAN = ' ?(?:tomans?|تومان)';
const CENT_CURRENCY_CODES = [...(CURRENCY_CODES_BY_SYMBOL.get('$') ?? []), 'EUR', 'ZAR'];

function createSuffix(source: string, factor: number, currencyCodes?: string[]): ScaleSuffix {
  return { pattern: new RegExp(`(?:${source})${WORD_END}(?!\\d)`, 'iy'), factor, currencyCodes };
}

/** Suffixes for thousands, millions and minor units. The first one that matches applies. */
export const SCALE_SUFFIXES: ScaleSuffix[] = [
  createSuffix(`${SHORT_NUMBER}(?:k| ?(?:${THOUSAND_WORDS}))|\\d{1,3} k`, 1e3),
  createSuffix(`${SHORT_NUMBER}(?:tr\\d{0,3}| ?(?:${MILLION_WORDS}))`, 1e6),
  // Within a longer line, M is a size.
  createSuffix('(?<=^[$€£])\\d{1,3}(?:\\.\\d)?m$', 1e6),
  createSuffix(`${SHORT_NUMBER} ?lakhs?`, 1e5),
  createSuffix(`${SHORT_NUMBER} ?crores?`, 1e7),

  createSuffix(`[\\d.,'/]{1,15}${TOMAN}`, 10, ['IRR']),
  createSuffix(`${SHORT_NUMBER} ?هزار${TOMAN}`, 1e4, ['IRR']),
  createSuffix(`${SHORT_NUMBER} ?میلیون${TOMAN}`, 1e7, ['IRR']),

  createSuffix('\\d{1,3}(?:\\.\\d)? ?(?:¢|cents?)|\\d\\dc', 0.01, CENT_CURRENCY_CODES),
  { ...createSuffix('\\d\\d? ?cts?', 0.01, ['EUR']), needsHint: true },
  createSuffix('(?:\\d{1,2}|\\d{1,3}\\.\\d)p|\\d\\d? pence', 0.01, ['GBP']),
  createSuffix('\\d\\d? ?коп', 0.01, ['BYN', 'RUB', 'UAH']),
  createSuffix('\\d[角毛](?!\\S)', 0.1, ['CNY']),
  { ...createSuffix('\\d\\d? ?(?:fils|فلس)', 0.01, ['AED']), needsHint: true },
  createSuffix('\\d{2,3} ?(?:fils|فلس)', 0.001, ['BHD', 'JOD', 'KWD']),
  createSuffix('\\d{2,3} ?(?:bai[sz]as?|bz|بيسة)', 0.001, ['OMR']),
];
