import { and, between, eq } from 'drizzle-orm';

import { getCost } from '@core/money/quote';
import {
  conversionsTable,
  HISTORY_QUERY_KEY,
  historyEntriesTable,
  type AppDatabase,
} from '~/shared/database';
import { createId } from '~/shared/lib/createId';
import type { StorageServices } from '~/shared/services';

import type { NewConversion } from '../model/conversion';

const DOUBLE_TAP_INTERVAL_MS = 1000;

function isDoubleTap(database: AppDatabase, { from, amount }: NewConversion, now: Date): boolean {
  const intervalStart = new Date(now.getTime() - DOUBLE_TAP_INTERVAL_MS);
  const isSameRecentConversion = and(
    eq(historyEntriesTable.type, 'conversion'),
    between(historyEntriesTable.createdAt, intervalStart, now),
    eq(historyEntriesTable.from, from),
    eq(historyEntriesTable.amount, amount)
  );
  return database.select().from(historyEntriesTable).where(isSameRecentConversion).all().length > 0;
}

/** Adds `conversion` to History, which lists its result in `homeCurrency`, or else its first result. */
export function saveConversion(
  { database, queryClient }: StorageServices,
  conversion: NewConversion,
  homeCurrency: string
): void {
  const { from, amount, expression, quotes } = conversion;
  const quote = quotes.find(({ pair }) => pair.to === homeCurrency) ?? quotes[0];
  if (!quote) throw new Error(`conversion.quotes is empty for from=${from}`);

  const createdAt = new Date();
  if (isDoubleTap(database, conversion, createdAt)) return;

  const id = createId();
  database.transaction((transaction) => {
    transaction
      .insert(historyEntriesTable)
      .values({
        id,
        createdAt,
        type: 'conversion',
        label: expression,
        ...quote.pair,
        amount,
        result: getCost(amount, quote),
        quote,
      })
      .run();
    transaction.insert(conversionsTable).values({ id, quotes }).run();
  });
  void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}
