import type { ScanRequest, ScanResponse } from '@core/api/scan';

import { prepareImage } from './prepareImage';
import type { ScanExtractor } from './ScanExtractor';
import { assertBelowDailyLimit, countScan } from './scanUsage';
import { ApiError } from '../ApiError';
import type { Database } from '../database/Database';

export interface ScanDependencies {
  database: Database;
  scanExtractor: ScanExtractor;
}

export async function processScan(
  { database, scanExtractor }: ScanDependencies,
  installationId: string,
  { imageBase64, ...parameters }: ScanRequest,
  signal: AbortSignal
): Promise<ScanResponse> {
  await assertBelowDailyLimit(database, installationId);
  const image = await prepareImage(Buffer.from(imageBase64, 'base64'), signal);

  const scan = await scanExtractor.extractScan({ ...parameters, image }, signal);
  if (scan.items.length === 0 && scan.totals.total === null) {
    throw new ApiError('no_prices_found', 'The image holds no readable price');
  }

  // Counting last leaves nothing to undo after a failure, a disconnect or a crash.
  signal.throwIfAborted();
  await countScan(database, installationId);
  return scan;
}
