import { generateRateSeries } from './generateRateSeries';
import { SAMPLE_RATES } from './sampleRates';
import type { RateProvider } from '../../server/rate/RateProvider';
import { getUtcDate } from '../../server/utcDate';

/** Serves one real day of rates as today's, and a generated series before it. */
export function createSampleRateProvider(): RateProvider {
  return {
    async fetchLatestRates() {
      const today = getUtcDate();
      return generateRateSeries(SAMPLE_RATES, { startDate: today, endDate: today });
    },
    async fetchRateRange({ startDate, endDate }) {
      const series = generateRateSeries(SAMPLE_RATES, { startDate, endDate: getUtcDate() });
      return series.filter(({ date }) => date <= endDate);
    },
  };
}
