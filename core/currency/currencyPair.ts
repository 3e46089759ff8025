import { z } from 'zod';

import { isCurrencyCode } from './catalog';

export interface CurrencyPair {
  from: string;
  to: string;
}

/** Returns the six-letter form used in URLs and storage, such as `EURUSD`. */
export function formatPairCode({ from, to }: CurrencyPair): string {
  return `${from}${to}`;
}

export function parsePairCode(pairCode: string): CurrencyPair {
  return { from: pairCode.slice(0, 3), to: pairCode.slice(3) };
}

export function swapPair({ from, to }: CurrencyPair): CurrencyPair {
  return { from: to, to: from };
}

/** Replaces one side of `pair`. Choosing the other side's currency swaps the two. */
export function replacePairCurrency(
  pair: CurrencyPair,
  side: keyof CurrencyPair,
  code: string
): CurrencyPair {
  const nextPair = { from: pair.from, to: pair.to, [side]: code };
  return nextPair.from === nextPair.to ? swapPair(pair) : nextPair;
}

export const pairCodeSchema = z.string().refine((pairCode) => {
  const { from, to } = parsePairCode(pairCode);
  return isCurrencyCode(from) && isCurrencyCode(to);
}, 'Expected two catalog currency codes, such as EURUSD');

/** Parses a route parameter into a pair of two different currencies. */
export const pairParameterSchema = pairCodeSchema
  .transform(parsePairCode)
  .refine(({ from, to }) => from !== to);

export function isSamePair(first: CurrencyPair, second: CurrencyPair): boolean {
  return first.from === second.from && first.to === second.to;
}

export function formatPairTitle({ from, to }: CurrencyPair): string {
  return `${from} → ${to}`;
}
