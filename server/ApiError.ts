import type { ApiErrorCode } from '@core/api/errors';

/** A failure that the client is told about. `message` is sent in the response. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
