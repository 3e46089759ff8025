import { WORD_LETTER } from '../../text/wordLetter';
import { CURRENCY_CODES_BY_SYMBOL } from '../symbol/symbolIndex';

export interface ScaleSuffix {
  /** Matches the number and its suffix. */
  pattern: RegExp;
  factor: number;
  currencyCodes?: readonly string[];
}

const SHORT_NUMBER = '\\d{1,4}(?:[.,]\\d{1,3})?';
const CENT_CURRENCY_CODES = [...(CURRENCY_CODES_BY_SYMBOL.get('$') ?? []), 'EUR', 'ZAR'];

function createPattern(source: string): RegExp {
  return new RegExp(`(?:${source})(?!${WORD_LETTER}|\\d)`, 'iy');
}

/** Suffixes for thousands, millions and minor units. */
export const SCALE_SUFFIXES: ScaleSuffix[] = [
  { pattern: createPattern(`${SHORT_NUMBER}(?:k| ?(?:rb|ribu|nghìn|ngàn|mil|тыс))`), factor: 1e3 },
  { pattern: createPattern('\\d{1,3} k'), factor: 1e3 },
  { pattern: createPattern(`${SHORT_NUMBER}(?:tr| ?(?:jt|juta|triệu|млн))`), factor: 1e6 },
  { pattern: createPattern(`${SHORT_NUMBER} ?lakhs?`), factor: 1e5 },
  { pattern: createPattern("[\\d,']{1,12} ?(?:toman|تومان)"), factor: 10, currencyCodes: ['IRR'] },
  {
    pattern: createPattern('\\d{1,3}(?:\\.\\d)? ?(?:¢|cents?)|\\d\\dc'),
    factor: 0.01,
    currencyCodes: CENT_CURRENCY_CODES,
  },
  { pattern: createPattern('(?:\\d{1,2}|\\d{1,3}\\.\\d)p'), factor: 0.01, currencyCodes: ['GBP'] },
];
