import type { DailyRate } from '@core/rate/dailyRate';

import { SAMPLE_SCANS } from '../../dev/backend/sampleScans';
import type { RateProvider } from '../../server/rate/RateProvider';
import type { ScanExtractor } from '../../server/scan/ScanExtractor';

/** `rates` is in date order. Every range request returns all of it. */
export function createFakeRateProvider(rates: DailyRate[]) {
  const latestRates = [...new Map(rates.map((rate) => [rate.code, rate])).values()];
  return {
    fetchLatestRates: jest.fn().mockResolvedValue(latestRates),
    fetchRateRange: jest.fn().mockResolvedValue(rates),
  } satisfies RateProvider;
}

export function createFakeScanExtractor() {
  return {
    extractScan: jest.fn().mockResolvedValue(SAMPLE_SCANS.receipt),
    close: jest.fn(),
  } satisfies ScanExtractor;
}
