import Big from 'big.js';
import { z } from 'zod';

import { calculatePaidAmount } from './calculatePaidAmount';

const decimalSchema = z.string().transform((text) => new Big(text));

/** Parses the JSON form in which a saved record keeps the quote of its day. */
export const quoteSchema = z.object({
  pair: z.object({ from: z.string(), to: z.string() }),
  marketRate: decimalSchema,
  /** When the server last synced the rates, as an ISO timestamp. */
  fetchedAt: z.string(),
  /** The provider's calendar date of the older side of the pair. */
  rateDate: z.string().nullable(),
  /** The custom rule that applies to the pair. */
  rule: z
    .object({
      id: z.string(),
      name: z.string().nullable(),
      fixedRate: decimalSchema.nullable(),
      feePct: decimalSchema,
      flatFee: decimalSchema,
    })
    .nullable(),
});

/** Everything that converts one pair at one time. */
export type Quote = z.infer<typeof quoteSchema>;

/** Returns the "you pay" amount, or `null` when no rule applies or `amount` is not a payment. */
export function getPaidAmount(amount: Big, { marketRate, rule }: Quote): Big | null {
  return rule && amount.gt(0) ? calculatePaidAmount(amount, marketRate, rule) : null;
}

/** Returns the "you pay" amount where there is one, otherwise the market amount. */
export function getCost(amount: Big, quote: Quote): Big {
  return getPaidAmount(amount, quote) ?? amount.times(quote.marketRate);
}
