import { findPrices } from '@core/price/findPrices';
import { CURRENCY_CODES_BY_SYMBOL } from '@core/price/symbol/symbolIndex';

import type { CurrencyEvidence } from './CurrencyEvidence';
import { PRICE_ONLY_SYMBOLS, UNRELIABLE_SYMBOLS } from './data/symbolRules';
import { DETACHED_SYMBOL_WEIGHT, PRICE_SYMBOL_WEIGHT, WEAK_WEIGHT } from './evidenceWeights';

const WORD_PATTERN = /[\p{L}\p{M}\p{Sc}]+/gu;
const LATIN_LETTER_PATTERN = /^[a-z]$/;
/** Letters at a single digit or inside a serial number spell a symbol by chance: `7kd`, `A1FT3`. */
const CODE_FRAGMENT_PATTERN = /^(?:[a-z]+ ?\d|\d ?[a-z]+)$/i;
const SERIAL_NUMBER_PATTERN =
  /(?<![a-z\d.,])(?=[a-z\d]*?(?:\d[a-y]+\d|[a-z]\d+[a-z]))[a-z\d]+(?![a-z\d]|[.,]\d)/gi;

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

function findPriceSymbols(line: string): CurrencyEvidence[] {
  return findPrices(line)
    .filter(({ currencyCodes }) => currencyCodes.length > 0)
    .map(({ currencyCodes, start, end }) => {
      const text = line.slice(start, end);
      const isUnreliable =
        CODE_FRAGMENT_PATTERN.test(text) ||
        listWords(text).every((word) => UNRELIABLE_SYMBOLS.has(word));
      return { currencyCodes, weight: isUnreliable ? WEAK_WEIGHT : PRICE_SYMBOL_WEIGHT };
    });
}

function findDetachedSymbols(line: string): CurrencyEvidence[] {
  return listWords(line).flatMap((word) => {
    const currencyCodes = CURRENCY_CODES_BY_SYMBOL.get(word);
    const needsPrice =
      LATIN_LETTER_PATTERN.test(word) ||
      UNRELIABLE_SYMBOLS.has(word) ||
      PRICE_ONLY_SYMBOLS.has(word);
    return currencyCodes && !needsPrice ? { currencyCodes, weight: DETACHED_SYMBOL_WEIGHT } : [];
  });
}

/** Returns one entry per distinct symbol in `lines`: the strongest first, then the earliest. */
export function findSymbolEvidence(lines: string[]): CurrencyEvidence[] {
  const occurrences = lines.flatMap((line) => {
    const text = line.replace(SERIAL_NUMBER_PATTERN, '');
    const priceSymbols = findPriceSymbols(text);
    return priceSymbols.length > 0 ? priceSymbols : findDetachedSymbols(text);
  });
  const weightsBySymbol = new Map<string, number[]>();
  for (const { currencyCodes, weight } of occurrences) {
    const key = currencyCodes.join();
    weightsBySymbol.set(key, [...(weightsBySymbol.get(key) ?? []), weight]);
  }
  return Array.from(weightsBySymbol, ([key, weights]) => {
    const weight = Math.max(...weights);
    const countBonus = weight > WEAK_WEIGHT ? Math.log2(weights.length) : 0;
    return { currencyCodes: key.split(','), weight: weight + countBonus };
  }).sort((first, second) => second.weight - first.weight);
}
