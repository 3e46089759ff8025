import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { INSTALLATION_ID_HEADER } from '@core/api/scan';

import { FAKE_SCENARIO_HEADER, FAKE_SCENARIOS } from './fakeScenarios';
import { SAMPLE_SCANS } from './sampleScans';
import { ApiError } from '../../server/ApiError';
import { SCAN_ROUTE_OPTIONS } from '../../server/scan/scanRouteOptions';

const SLOW_SCAN_DELAY_MS = 10_000;
const MALFORMED_SCAN = { kind: 'receipt', items: [{ label: 'Espresso', amount: 'two euros' }] };

const schema = {
  ...SCAN_ROUTE_OPTIONS.schema,
  headers: SCAN_ROUTE_OPTIONS.schema.headers.extend({
    [FAKE_SCENARIO_HEADER]: z.enum(FAKE_SCENARIOS).default('valid'),
  }),
};

export function registerFakeScanRoute(server: FastifyInstance): void {
  const installationsAwaitingRetry = new Set<string>();

  server
    .withTypeProvider<ZodTypeProvider>()
    .post('/scan', { ...SCAN_ROUTE_OPTIONS, schema }, async ({ headers, body }) => {
      const scan = SAMPLE_SCANS[body.kind === 'auto' ? 'receipt' : body.kind];
      const installationId = headers[INSTALLATION_ID_HEADER];

      switch (headers[FAKE_SCENARIO_HEADER]) {
        case 'valid':
          return scan;
        case 'malformed':
          return MALFORMED_SCAN;
        case 'malformedOnce':
          if (installationsAwaitingRetry.delete(installationId)) return scan;
          installationsAwaitingRetry.add(installationId);
          return MALFORMED_SCAN;
        case 'dailyLimit':
          throw new ApiError('daily_limit_reached', 'Simulated by scenario=dailyLimit');
        case 'noPrices':
          throw new ApiError('no_prices_found', 'Simulated by scenario=noPrices');
        case 'serverError':
          throw new ApiError('internal_error', 'Simulated by scenario=serverError');
        case 'slow':
          return setTimeout(SLOW_SCAN_DELAY_MS, scan);
        case 'unknownCurrency':
          return { ...scan, sourceCurrency: null };
        case 'totalsMismatch':
          return { ...SAMPLE_SCANS.receipt, items: SAMPLE_SCANS.receipt.items.slice(0, -1) };
      }
    });
}
