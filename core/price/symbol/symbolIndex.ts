import { EXTRA_SYMBOLS, MISREAD_SYMBOLS } from './printedSymbols';
import { CURRENCIES, type Currency } from '../../currency/catalog';
import { normalizeCharacters } from '../../text/normalizeCharacters';

const TRAILING_MARKS_PATTERN = /[.\u200b-\u200f]+$/;

function getSymbolKeys({ code, symbol, localSymbols }: Currency): Set<string> {
  const otherSymbols = [EXTRA_SYMBOLS, MISREAD_SYMBOLS].flatMap(
    (symbolsByCode) => symbolsByCode[code]?.split(' ') ?? []
  );
  const keys = [code, symbol, ...localSymbols, ...otherSymbols].map((text) =>
    normalizeCharacters(text).toLowerCase().replace(TRAILING_MARKS_PATTERN, '')
  );
  return new Set(keys.filter((key) => key !== ''));
}

function indexSymbols(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const currency of CURRENCIES) {
    for (const key of getSymbolKeys(currency)) {
      index.set(key, [...(index.get(key) ?? []), currency.code]);
    }
  }
  return index;
}

/** Keys are in lower case and have no final dot. */
export const CURRENCY_CODES_BY_SYMBOL: ReadonlyMap<string, readonly string[]> = indexSymbols();

export const MAX_SYMBOL_LENGTH = Math.max(
  ...[...CURRENCY_CODES_BY_SYMBOL.keys()].map((key) => key.length)
);
