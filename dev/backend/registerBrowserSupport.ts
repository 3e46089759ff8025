import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { scanRequestSchema } from '@core/api/scan';
import type { TextBlock } from '@core/price/textBlock';

import { MAX_BODY_BYTES } from '../../server/scan/uploadLimits';

const recognizeRequestSchema = scanRequestSchema.pick({ imageBase64: true });

/** Adds what only the browser preview needs: CORS, and text recognition for its Live scanner. */
export async function registerBrowserSupport(
  server: FastifyInstance,
  recognizeText: (image: Buffer) => Promise<TextBlock[]>
): Promise<void> {
  await server.register(cors, { origin: true, exposedHeaders: ['etag', 'retry-after'] });

  server
    .withTypeProvider<ZodTypeProvider>()
    .post(
      '/dev/recognize',
      { bodyLimit: MAX_BODY_BYTES, logLevel: 'warn', schema: { body: recognizeRequestSchema } },
      (request) => recognizeText(Buffer.from(request.body.imageBase64, 'base64'))
    );
}
