import { z } from 'zod';

export const apiErrorSchema = z.object({
  code: z.enum([
    'invalid_request',
    'not_found',
    'image_too_large',
    'unsupported_image',
    'no_prices_found',
    'invalid_model_output',
    'daily_limit_reached',
    'rate_limited',
    'server_busy',
    'rates_unavailable',
    'scan_timeout',
    'internal_error',
  ]),
  message: z.string(),
});

export type ApiErrorCode = z.infer<typeof apiErrorSchema>['code'];
