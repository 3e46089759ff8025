import type { NumberToken } from './findNumberTokens';
import { SCALE_SUFFIXES } from './scaleSuffixes';
import { matchAt } from '../../text/matchAt';
import { findSymbolAfter } from '../symbol/findAdjacentSymbol';

/** Extends `token` over the multiplier or minor unit that follows it, such as the `k` of `65k`. */
export function attachScaleSuffix(
  text: string,
  token: NumberToken,
  currencyHint = ''
): NumberToken {
  for (const scaleSuffix of SCALE_SUFFIXES) {
    if (scaleSuffix.needsHint && !scaleSuffix.currencyCodes?.includes(currencyHint)) continue;
    const match = matchAt(scaleSuffix.pattern, text, token.start);
    // With a matching hint, K is the kyat and P is the rouble.
    if (match && !findSymbolAfter(text, token.end, currencyHint)) {
      return { ...token, end: token.start + match[0].length, scaleSuffix };
    }
  }
  return token;
}
