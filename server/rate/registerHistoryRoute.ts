import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { getRangeStartDate } from '@core/api/getRangeStartDate';
import { historyQuerySchema } from '@core/api/history';

import type { Database } from '../database/Database';
import { sendEncodedJson } from '../http/encodedJson';
import { getUtcDate } from '../utcDate';
import { createHistoryLoader } from './createHistoryLoader';

export function registerHistoryRoute(server: FastifyInstance, database: Database): void {
  const loadHistory = createHistoryLoader(database);

  server
    .withTypeProvider<ZodTypeProvider>()
    .get('/history', { schema: { querystring: historyQuerySchema } }, async (request, reply) => {
      const { pair, range } = request.query;
      const history = await loadHistory(pair, getRangeStartDate(range, getUtcDate()));
      return sendEncodedJson(reply, history);
    });
}
