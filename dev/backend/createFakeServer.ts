import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';

import type { TextBlock } from '@core/price/textBlock';

import { registerBrowserSupport } from './registerBrowserSupport';
import { registerFakeRateRoutes } from './registerFakeRateRoutes';
import { registerFakeScanRoute } from './registerFakeScanRoute';
import { createHttpServer, type HttpServerOptions } from '../../server/http/createHttpServer';

async function recognizeCenteredPrice(image: Buffer): Promise<TextBlock[]> {
  const { width, height } = (await sharp(image).metadata()).autoOrient;
  const box = { x: width * 0.35, y: height * 0.4, width: width * 0.3, height: height * 0.2 };
  return [{ text: '12.50', box }];
}

/** Serves the HTTP contract from fixed data, without a database or OCR. */
export async function createFakeServer(options?: HttpServerOptions): Promise<FastifyInstance> {
  const server = createHttpServer(options);
  await registerBrowserSupport(server, recognizeCenteredPrice);
  server.get('/health', () => ({ status: 'ok' }));
  registerFakeRateRoutes(server);
  registerFakeScanRoute(server);
  return server;
}
