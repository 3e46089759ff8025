import { isCurrencyCode } from '@core/currency/catalog';
import { findPrices } from '@core/price/findPrices';
import { CURRENCY_CODES_BY_SYMBOL } from '@core/price/symbol/symbolIndex';

import type { CurrencyEvidence } from './CurrencyEvidence';
import { PRICE_ONLY_SYMBOLS, UNRELIABLE_SYMBOLS } from './data/symbolRules';
import { DETACHED_SYMBOL_WEIGHT, PRICE_SYMBOL_WEIGHT, WEAK_WEIGHT } from './evidenceWeights';

const WORD_PATTERN = /[\p{L}\p{M}\p{Sc}]+/gu;
const LATIN_LETTER_PATTERN = /^[a-z]$/;
/** Codes and measures spell a symbol by chance: `7kd`, `10FT`, `A1FT3`. */
const CODE_FRAGMENT_PATTERN = /^(?:[A-Za-z]+ ?\d|\d ?[A-Za-z]+|\d+[A-Z]{2})$/;
const SERIAL_NUMBER_PATTERN =
  /(?<![a-z\d.,])(?=[a-z\d]*?(?:\d[a-y]+\d|[a-z]\d+[a-z]))[a-z\d]+(?![a-z\d]|[.,]\d)/gi;
/** A phone or document number is no price, so its label, such as `DT:`, is no symbol. */
const ZERO_PREFIXED_NUMBER_PATTERN = /^\D*0\d\d/;

function listWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

function findPriceSymbols(line: string): CurrencyEvidence[] {
  return findPrices(line)
    .filter(({ currencyCodes }) => currencyCodes.length > 0)
    .flatMap(({ currencyCodes, start, end }) => {
      const text = line.slice(start, end);
      if (ZERO_PREFIXED_NUMBER_PATTERN.test(text)) return [];
      const isUnreliable =
        CODE_FRAGMENT_PATTERN.test(text) ||
        listWords(text).every((word) => UNRELIABLE_SYMBOLS.has(word.toLowerCase()));
      return { currencyCodes, weight: isUnreliable ? WEAK_WEIGHT : PRICE_SYMBOL_WEIGHT };
    });
}

function needsAdjacentPrice(word: string): boolean {
  const key = word.toLowerCase();
  return (
    LATIN_LETTER_PATTERN.test(key) || UNRELIABLE_SYMBOLS.has(key) || PRICE_ONLY_SYMBOLS.has(key)
  );
}

function findDetachedSymbols(line: string): CurrencyEvidence[] {
  return listWords(line).flatMap((word) => {
    const currencyCodes = CURRENCY_CODES_BY_SYMBOL.get(word.toLowerCase());
    if (!currencyCodes || needsAdjacentPrice(word)) return [];
    const isLowerCaseCode = isCurrencyCode(word.toUpperCase()) && !isCurrencyCode(word);
    return { currencyCodes, weight: isLowerCaseCode ? WEAK_WEIGHT : DETACHED_SYMBOL_WEIGHT };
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
  return Array.from(weightsBySymbol, ([key, weights]) => ({
    currencyCodes: key.split(','),
    weight: Math.max(...weights) + Math.log2(weights.length),
  })).sort((first, second) => second.weight - first.weight);
}
