import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { getRangeStartDate } from '@core/api/getRangeStartDate';
import { historyQuerySchema } from '@core/api/history';
import { parsePairCode } from '@core/currency/currencyPair';
import { calculatePairHistory } from '@core/rate/calculatePairHistory';

import { findPairRates } from './findPairRates';
import type { Database } from '../database/Database';
import { encodeJson, sendEncodedJson } from '../http/encodedJson';
import { getUtcDate } from '../utcDate';

export function registerHistoryRoute(server: FastifyInstance, database: Database): void {
  server
    .withTypeProvider<ZodTypeProvider>()
    .get('/history', { schema: { querystring: historyQuerySchema } }, async (request, reply) => {
      const { pair, range } = request.query;
      const startDate = getRangeStartDate(range, getUtcDate());
      const rates = await findPairRates(database, parsePairCode(pair), startDate);
      return sendEncodedJson(reply, encodeJson(calculatePairHistory(pair, rates, startDate)));
    });
}
