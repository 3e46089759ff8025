import { z } from 'zod';

import { currencyCodeSchema } from '@core/currency/catalog';
import { BASE_CURRENCY, type DailyRate } from '@core/rate/dailyRate';

import { addDays, getUtcDate } from '../utcDate';

const rowsSchema = z.array(z.unknown());

const rateRowSchema = z.object({
  date: z.iso.date(),
  base: z.literal(BASE_CURRENCY),
  quote: currencyCodeSchema,
  rate: z.number().positive(),
});

/** Skips each row that is not a valid rate of a catalog currency, such as a cryptocurrency's. */
export function parseFrankfurterRows(body: unknown): DailyRate[] {
  // A row dated further ahead would supersede every correct rate until that date.
  const maxDate = addDays(getUtcDate(), 1);

  return rowsSchema.parse(body).flatMap((row) => {
    const { data } = rateRowSchema.safeParse(row);
    if (!data || data.date > maxDate) return [];
    return { code: data.quote, date: data.date, rate: data.rate };
  });
}
