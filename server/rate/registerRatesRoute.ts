import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

import { BASE_CURRENCY } from '@core/rate/dailyRate';

import { findRateSnapshot } from './findRateSnapshot';
import { ApiError } from '../ApiError';
import type { Database } from '../database/Database';
import { type EncodedJson, encodeJson, sendEncodedJson } from '../http/encodedJson';

const CACHE_TTL_MS = 1000;

export function registerRatesRoute(server: FastifyInstance, database: Database): void {
  const snapshotCache = new LRUCache<string, EncodedJson>({
    max: 1,
    ttl: CACHE_TTL_MS,
    async fetchMethod(_base, staleSnapshot) {
      try {
        const snapshot = await findRateSnapshot(database);
        return snapshot && encodeJson(snapshot);
      } catch (error) {
        if (!staleSnapshot) throw error;
        server.log.error({ err: error }, 'The snapshot query failed; serving the cached snapshot');
        return staleSnapshot;
      }
    },
  });

  // Logging each request would cost more than serving it.
  server.get('/rates', { logLevel: 'warn' }, async (_request, reply) => {
    const snapshot = await snapshotCache.fetch(BASE_CURRENCY);
    if (!snapshot) throw new ApiError('rates_unavailable', 'The first rate sync has not finished');
    return sendEncodedJson(reply, snapshot);
  });
}
