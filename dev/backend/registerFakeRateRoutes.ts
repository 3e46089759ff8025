import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { getRangeStartDate } from '@core/api/getRangeStartDate';
import { historyQuerySchema } from '@core/api/history';
import type { RatesResponse } from '@core/api/rates';
import { parsePairCode } from '@core/currency/currencyPair';
import { calculatePairHistory } from '@core/rate/calculatePairHistory';
import { BASE_CURRENCY } from '@core/rate/dailyRate';

import { generateRateSeries } from './generateRateSeries';
import { SAMPLE_RATES } from './sampleRates';
import { getUtcDate } from '../../server/utcDate';

const FAKE_RATES = { ...SAMPLE_RATES, EUR: 0.92, JPY: 151.3 };

export function registerFakeRateRoutes(server: FastifyInstance): void {
  server.get('/rates', (): RatesResponse => {
    const today = getUtcDate();
    return {
      base: BASE_CURRENCY,
      rates: FAKE_RATES,
      rateDates: Object.fromEntries(Object.keys(FAKE_RATES).map((code) => [code, today])),
      fetchedAt: new Date().toISOString(),
    };
  });

  server
    .withTypeProvider<ZodTypeProvider>()
    .get('/history', { schema: { querystring: historyQuerySchema } }, ({ query }) => {
      const { from, to } = parsePairCode(query.pair);
      const pairRates = Object.entries(FAKE_RATES).filter(([code]) => code === from || code === to);
      const endDate = getUtcDate();
      const startDate = getRangeStartDate(query.range, endDate);
      const series = generateRateSeries(Object.fromEntries(pairRates), { startDate, endDate });
      return calculatePairHistory(query.pair, series, startDate);
    });
}
