import { and, eq, lt, sql } from 'drizzle-orm';

import { DAILY_SCAN_LIMIT } from '@core/api/scan';

import { ApiError } from '../ApiError';
import type { QueryExecutor } from '../database/Database';
import { scanUsage } from '../database/schema';
import { getUtcDate } from '../utcDate';

function createDailyLimitError(): ApiError {
  const message = `The installation has made ${DAILY_SCAN_LIMIT} scans on this UTC day`;
  return new ApiError('daily_limit_reached', message);
}

/** Avoids extracting a scan that `countScan` would refuse. */
export async function assertBelowDailyLimit(
  executor: QueryExecutor,
  installationId: string
): Promise<void> {
  const [usage] = await executor
    .select()
    .from(scanUsage)
    .where(and(eq(scanUsage.date, getUtcDate()), eq(scanUsage.installationId, installationId)));
  if (usage && usage.scanCount >= DAILY_SCAN_LIMIT) throw createDailyLimitError();
}

/** Counts a successful scan or throws at the limit, in one statement that locks the counter. */
export async function countScan(executor: QueryExecutor, installationId: string): Promise<void> {
  const { rowCount } = await executor
    .insert(scanUsage)
    .values({ date: getUtcDate(), installationId, scanCount: 1 })
    .onConflictDoUpdate({
      target: [scanUsage.date, scanUsage.installationId],
      set: { scanCount: sql`${scanUsage.scanCount} + 1` },
      setWhere: lt(scanUsage.scanCount, DAILY_SCAN_LIMIT),
    });
  if (rowCount === 0) throw createDailyLimitError();
}

export async function deleteExpiredScanUsage(executor: QueryExecutor): Promise<void> {
  await executor.delete(scanUsage).where(lt(scanUsage.date, getUtcDate()));
}
