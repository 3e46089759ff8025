import Big from 'big.js';
import { z } from 'zod';

import { pairCodeSchema, parsePairCode } from '@core/currency/currencyPair';
import { MAX_INTEGER_DIGITS } from '@core/money/amountLimits';

/** `Big.DP` decimals fit any quotient that the calculator saved to History. */
const AMOUNT_PATTERN = new RegExp(`^-?\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${Big.DP}})?$`);

const linkSchema = z.object({
  pair: z.string().toUpperCase().pipe(pairCodeSchema).transform(parsePairCode),
  amount: z
    .string()
    .regex(AMOUNT_PATTERN)
    .transform((text) => new Big(text))
    .optional(),
});

export type ConvertLink = z.infer<typeof linkSchema>;

/** Parses the parameters of `/?pair=EURUSD&amount=25`. Returns `null` when either is malformed. */
export function parseConvertLink(parameters: unknown): ConvertLink | null {
  return linkSchema.safeParse(parameters).data ?? null;
}
