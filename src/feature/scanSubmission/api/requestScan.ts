import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import {
  INSTALLATION_ID_HEADER,
  SCAN_TIMEOUT_MS,
  scanResponseSchema,
  type ScanRequest,
  type ScanResponse,
} from '@core/api/scan';

import { getScanFailure } from '../model/getScanFailure';
import { ScanError } from '../model/ScanError';

interface ScanRequestOptions extends Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'> {
  body: ScanRequest;
  installationId: string;
}

function hasPrices({ items, totals }: ScanResponse): boolean {
  return items.length > 0 || Object.values(totals).some((amount) => amount !== null);
}

async function postScan(
  apiClient: AxiosInstance,
  { body, installationId, ...config }: ScanRequestOptions
): Promise<ScanResponse> {
  const response = await apiClient.post('/scan', body, {
    ...config,
    headers: { [INSTALLATION_ID_HEADER]: installationId },
    timeout: SCAN_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  // A Wi-Fi login page answers in place of the backend.
  if (String(response.headers['content-type']).includes('html')) throw new ScanError('network');

  const scanResponse = scanResponseSchema.safeParse(response.data).data;
  if (!scanResponse) throw new ScanError('invalidOutput');
  if (!hasPrices(scanResponse)) throw new ScanError('noPrices');
  return scanResponse;
}

/** Uploads a photo. Invalid output is the only failure that is retried, and only once. */
export async function requestScan(
  apiClient: AxiosInstance,
  options: ScanRequestOptions
): Promise<ScanResponse> {
  try {
    return await postScan(apiClient, options);
  } catch (error) {
    if (getScanFailure(error) !== 'invalidOutput') throw error;
    return postScan(apiClient, options);
  }
}
