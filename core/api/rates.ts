import { z } from 'zod';

export const ratesResponseSchema = z.object({
  base: z.string().length(3),
  /** Units of each currency per one unit of `base`. */
  rates: z.record(z.string(), z.number().positive()),
  /** The provider's calendar date for each code of `rates`. */
  rateDates: z.record(z.string(), z.iso.date()).default({}),
  /** The server's last successful sync. */
  fetchedAt: z.iso.datetime(),
});

export type RatesResponse = z.infer<typeof ratesResponseSchema>;
