import { crc32 } from 'node:zlib';

import { BASE_CURRENCY } from '@core/rate/dailyRate';

import { ANNUAL_DRIFTS, PEGGED_CODES_BY_ANCHOR } from './sampleMarket';

const DAYS_PER_YEAR = 365;
const NOISE_AMPLITUDE = 0.004;

const anchorsByCode = new Map(
  Object.entries(PEGGED_CODES_BY_ANCHOR).flatMap(([anchor, codes]) =>
    codes.map((code) => [code, anchor] as const)
  )
);

/** Returns a pseudorandom value that depends only on `code` and `date`. */
function getNoise(code: string, date: string): number {
  return NOISE_AMPLITUDE * Math.sin(crc32(`${code}${date}`));
}

/** Returns the change in the logarithm of the USD rate of `code` on `date`. */
export function getDailyReturn(code: string, date: string): number {
  const anchor = anchorsByCode.get(code) ?? code;
  const drift = (ANNUAL_DRIFTS[anchor] ?? 0) / DAYS_PER_YEAR;
  return drift + getNoise(anchor, date) - getNoise(BASE_CURRENCY, date);
}
