import type { ScanRequest, ScanResponse } from '@core/api/scan';

export interface ScanInput extends Omit<ScanRequest, 'imageBase64'> {
  /** A JPEG, PNG or WebP file whose format and dimensions are validated. */
  image: Buffer;
}

export interface ScanExtractor {
  /**
   * Reads the prices of one photo; a photo without prices yields no items and no total.
   * Rejects with `signal.reason` once `signal` aborts, and with an ApiError for a known failure.
   */
  extractScan(input: ScanInput, signal: AbortSignal): Promise<ScanResponse>;
  close(): Promise<void>;
}
