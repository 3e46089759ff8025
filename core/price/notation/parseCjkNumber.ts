import Big from 'big.js';

import { CJK_DIGIT, CJK_DIGITS, CJK_MULTIPLIER, CJK_MULTIPLIERS } from './cjkNumerals';
import { parseDecimal } from '../../money/parseDecimal';

const DIGIT_PATTERN = new RegExp(CJK_DIGIT, 'g');
const TERM_PATTERN = new RegExp(`(?=\\S)([\\d.,]*)(${CJK_MULTIPLIER}?)`, 'g');
/** From this value up, a multiplier scales all the smaller terms before it: 1千2百万. */
const MYRIAD = 1e4;
/** A single final digit counts in the next lower power of ten: 1万8 is 18,000. */
const ABBREVIATED_TERM_PATTERN = new RegExp(`(${CJK_MULTIPLIER})(\\d)$`);

function expandAbbreviatedTerm(_term: string, multiplier: string, digit: string): string {
  return multiplier + (Number(digit) * (CJK_MULTIPLIERS[multiplier] ?? 0)) / 10;
}

/** Parses positional (七五〇) and multiplicative (1万8千, 4천5백) numbers. */
export function parseCjkNumber(text: string): Big | null {
  const asciiText = text
    .replace(/、/g, ',')
    .replace(DIGIT_PATTERN, (digit) =>
      String(CJK_DIGITS.findIndex((variants) => variants.includes(digit)))
    )
    .replace(ABBREVIATED_TERM_PATTERN, expandAbbreviatedTerm);
  let myriadSum = new Big(0);
  let smallSum = new Big(0);
  for (const [, digits, multiplierCharacter = ''] of asciiText.matchAll(TERM_PATTERN)) {
    const multiplier = CJK_MULTIPLIERS[multiplierCharacter] ?? 1;
    const impliedDigit = multiplier >= MYRIAD && smallSum.gt(0) ? '0' : '1';
    const coefficient = parseDecimal(digits || impliedDigit)?.value;
    if (!coefficient) return null;

    if (multiplier >= MYRIAD) {
      myriadSum = myriadSum.plus(smallSum.plus(coefficient).times(multiplier));
      smallSum = new Big(0);
    } else {
      smallSum = smallSum.plus(coefficient.times(multiplier));
    }
  }
  return myriadSum.plus(smallSum);
}
