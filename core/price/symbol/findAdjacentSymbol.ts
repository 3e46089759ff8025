import { LETTER_PREFIXES, WORD_LIKE_SYMBOLS } from './printedSymbols';
import { CURRENCY_CODES_BY_SYMBOL, MAX_SYMBOL_LENGTH } from './symbolIndex';
import { matchAt } from '../../text/matchAt';
import { isWordLetter } from '../../text/wordLetter';
import { GAP } from '../notation/patternParts';
import type { TextRange } from '../printedPrice';

/** The abbreviation's dot or a colon, spaces and a minus sign can follow a leading symbol. */
const PREFIX_GAP_PATTERN = new RegExp(`(?<=([.:]?${GAP}-?))`, 'y');
const SUFFIX_GAP_PATTERN = new RegExp(`(?:-(?= ))?${GAP}`, 'y');
const LATIN_LETTER_PATTERN = /^[a-z]$/;

export interface SymbolMatch extends TextRange {
  currencyCodes: readonly string[];
}

function matchSymbol(
  text: string,
  { start, end }: TextRange,
  side: 'before' | 'after',
  currencyHint = ''
): SymbolMatch | null {
  const symbol = text.slice(start, end);
  const key = symbol.toLowerCase();
  const currencyCodes = CURRENCY_CODES_BY_SYMBOL.get(key);
  if (!currencyCodes) return null;

  const isInsideWord = [start, end].some(
    (index) => isWordLetter(text.charAt(index - 1)) && isWordLetter(text.charAt(index))
  );
  const needsHint = LATIN_LETTER_PATTERN.test(key)
    ? side === 'after' || !LETTER_PREFIXES.has(symbol)
    : WORD_LIKE_SYMBOLS.has(key) && symbol !== symbol.toUpperCase();
  if (isInsideWord || (needsHint && !currencyCodes.includes(currencyHint))) return null;
  return { start, end, currencyCodes };
}

/** Returns the longest currency symbol that precedes the number starting at `numberStart`. */
export function findSymbolBefore(
  text: string,
  numberStart: number,
  currencyHint?: string
): SymbolMatch | null {
  const end = numberStart - (matchAt(PREFIX_GAP_PATTERN, text, numberStart)?.[1]?.length ?? 0);
  for (let start = Math.max(0, end - MAX_SYMBOL_LENGTH); start < end; start++) {
    const symbol = matchSymbol(text, { start, end }, 'before', currencyHint);
    if (symbol) return symbol;
  }
  return null;
}

/** Returns the longest currency symbol that follows the number ending at `numberEnd`. */
export function findSymbolAfter(
  text: string,
  numberEnd: number,
  currencyHint?: string
): SymbolMatch | null {
  const start = numberEnd + (matchAt(SUFFIX_GAP_PATTERN, text, numberEnd)?.[0].length ?? 0);
  for (let end = Math.min(text.length, start + MAX_SYMBOL_LENGTH); end > start; end--) {
    const symbol = matchSymbol(text, { start, end }, 'after', currencyHint);
    if (symbol) return symbol;
  }
  return null;
}
