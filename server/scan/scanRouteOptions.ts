import { z } from 'zod';

import { INSTALLATION_ID_HEADER, scanRequestSchema } from '@core/api/scan';

import { MAX_BODY_BYTES } from './uploadLimits';

const installationIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const SCAN_ROUTE_OPTIONS = {
  bodyLimit: MAX_BODY_BYTES,
  schema: {
    headers: z.looseObject({ [INSTALLATION_ID_HEADER]: installationIdSchema }),
    body: scanRequestSchema,
  },
};
