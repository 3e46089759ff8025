import { formatPairCode, swapPair, type CurrencyPair } from '@core/currency/currencyPair';

/**
 * Returns the index of `pairCode`, or of its reverse, since a default pair turns around when its
 * rate crosses 1. A pair that is no longer listed gives the first index.
 */
export function findPairIndex(pairs: CurrencyPair[], pairCode: string | undefined): number {
  const indexes = [
    pairs.findIndex((pair) => formatPairCode(pair) === pairCode),
    pairs.findIndex((pair) => formatPairCode(swapPair(pair)) === pairCode),
  ];
  return indexes.find((index) => index >= 0) ?? 0;
}
