import { sql } from 'drizzle-orm';

import { assertHasRates } from './assertHasRates';
import { restartBackfillForNewCurrencies } from './restartBackfillForNewCurrencies';
import { saveDailyRates } from './saveDailyRates';
import { saveLatestRates } from './saveLatestRates';
import { syncHistory } from './syncHistory';
import { ADVISORY_LOCK_KEYS } from '../../database/advisoryLockKeys';
import type { Database } from '../../database/Database';
import { runInSession } from '../../database/runInSession';
import type { RateProvider } from '../RateProvider';

/** Stores the latest rates, then the history. Is skipped while another instance syncs. */
export function syncRates(
  database: Database,
  rateProvider: RateProvider,
  signal: AbortSignal
): Promise<'synced' | 'skipped'> {
  // Writing through the session that holds the lock stops the sync if the lock is lost.
  return runInSession(database.$client.options, async (session) => {
    const { rows } = await session.execute<{ isAcquired: boolean }>(
      sql`select pg_try_advisory_lock(${ADVISORY_LOCK_KEYS.rateSync}) as "isAcquired"`
    );
    if (!rows[0]?.isAcquired) return 'skipped';
    // Releases the lock if this host fails without closing the connection.
    await session.execute(sql`set idle_session_timeout = '5min'`);

    const latestRates = await rateProvider.fetchLatestRates(signal);
    assertHasRates(latestRates, 'latest');
    await restartBackfillForNewCurrencies(session, latestRates);
    await saveDailyRates(session, latestRates);
    await saveLatestRates(session, latestRates);
    await syncHistory(session, rateProvider, signal);
    return 'synced';
  });
}
