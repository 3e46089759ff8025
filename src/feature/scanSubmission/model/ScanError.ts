/** Why a scan failed, at the level of detail that changes what the user should do next. */
export type ScanFailure =
  | 'noPrices'
  | 'invalidOutput'
  | 'photoRejected'
  | 'dailyLimit'
  | 'rateLimited'
  | 'serverBusy'
  | 'serverError'
  | 'timeout'
  | 'network';

/** A 200 response that holds no usable scan. */
export class ScanError extends Error {
  constructor(readonly failure: ScanFailure) {
    super(`Unusable scan response: failure=${failure}`);
  }
}
