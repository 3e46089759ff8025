import { AxiosError, isAxiosError } from 'axios';

import { apiErrorSchema, type ApiErrorCode } from '@core/api/errors';

import { ScanError, type ScanFailure } from './ScanError';

const FAILURES_BY_CODE: Record<ApiErrorCode, ScanFailure> = {
  invalid_request: 'photoRejected',
  image_too_large: 'photoRejected',
  unsupported_image: 'photoRejected',
  no_prices_found: 'noPrices',
  invalid_model_output: 'invalidOutput',
  daily_limit_reached: 'dailyLimit',
  rate_limited: 'rateLimited',
  server_busy: 'serverBusy',
  rates_unavailable: 'serverBusy',
  scan_timeout: 'timeout',
  not_found: 'serverError',
  internal_error: 'serverError',
};

export function getScanFailure(error: unknown): ScanFailure {
  if (error instanceof ScanError) return error.failure;
  if (!isAxiosError(error)) return 'serverError';
  if (!error.response) return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';

  const code = apiErrorSchema.safeParse(error.response.data).data?.code;
  return FAILURES_BY_CODE[code ?? 'internal_error'];
}
