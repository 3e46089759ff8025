import { findSymbolAfter, findSymbolBefore, type SymbolMatch } from './findAdjacentSymbol';
import { CURRENCY_CODES_BY_SYMBOL } from './symbolIndex';
import type { NumberToken } from '../notation/findNumberTokens';

interface AdjacentSymbols {
  token: NumberToken;
  before: SymbolMatch | null;
  after: SymbolMatch | null;
}

function findInnerSymbol({ start, end, fractionMark }: NumberToken): SymbolMatch | null {
  const currencyCodes = CURRENCY_CODES_BY_SYMBOL.get(fractionMark);
  return currencyCodes ? { start, end, currencyCodes } : null;
}

/** Decides a symbol between two numbers: `2 $5` and `2 EUR 5,00`, but not `5 € 7 €`. */
function belongsToNext(symbol: SymbolMatch, token: NumberToken, next?: AdjacentSymbols): boolean {
  if (next?.before?.start !== symbol.start) return false;
  const touchesToken = symbol.start === token.end;
  const touchesNext = symbol.end === next.token.start;
  if (touchesToken !== touchesNext) return touchesNext;
  return !next.after && /^\d\d?$/.test(token.digits) && /\D/.test(next.token.digits);
}

/** In `$25 MXN` the code narrows the sign; in `CUP 4,50 €` the word before is no symbol. */
function combineSymbols(before: SymbolMatch, after: SymbolMatch): SymbolMatch {
  const currencyCodes = before.currencyCodes.filter((code) => after.currencyCodes.includes(code));
  if (currencyCodes.length > 0) return { start: before.start, end: after.end, currencyCodes };
  return after.end - after.start < before.end - before.start ? after : before;
}

/** Returns the currency symbol of each of `tokens`. No symbol is assigned twice. */
export function assignSymbols(
  text: string,
  tokens: NumberToken[],
  currencyHint?: string
): (SymbolMatch | null)[] {
  const candidates = tokens.map((token) => ({
    token,
    before: findSymbolBefore(text, token.start, currencyHint),
    after: findInnerSymbol(token) ?? findSymbolAfter(text, token.end, currencyHint),
  }));

  let assignedEnd = 0;
  return candidates.map(({ token, before, after }, index) => {
    const next = candidates[index + 1];
    let symbol = before && before.start >= assignedEnd ? before : null;
    if (symbol && after && next?.before?.start !== after.start) {
      symbol = combineSymbols(symbol, after);
    } else if (!symbol && after && !belongsToNext(after, token, next)) {
      symbol = after;
    }
    assignedEnd = Math.max(token.end, symbol?.end ?? 0);
    return symbol;
  });
}
