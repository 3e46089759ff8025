import { z } from 'zod';

import { pairCodeSchema } from '../currency/currencyPair';

export const HISTORY_RANGES = ['7D', '1M', '3M', '1Y', '3Y', '5Y'] as const;

export const historyQuerySchema = z.object({
  pair: pairCodeSchema,
  range: z.enum(HISTORY_RANGES),
});

const ratePointSchema = z.object({
  pair: z.string(),
  date: z.iso.date(),
  rate: z.number().positive(),
});

export const historyResponseSchema = z.array(ratePointSchema);

export type HistoryRange = (typeof HISTORY_RANGES)[number];
export type RatePoint = z.infer<typeof ratePointSchema>;
