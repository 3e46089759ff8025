import { SINGLE_ROW_ID, usageTable, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

import { getCurrentUsage, type Usage } from '../model/getCurrentUsage';

export const USAGE_QUERY_KEY = ['usage'];

type UsageCounts = Omit<Usage, 'weekStart'>;

export type UsageCounter = keyof UsageCounts;

export function getUsage(database: AppDatabase): Usage {
  return getCurrentUsage(database.select().from(usageTable).get(), new Date());
}

export function updateUsage(
  { database, queryClient }: StorageServices,
  counts: Partial<UsageCounts>
): void {
  const usage = { ...getUsage(database), ...counts };
  database
    .insert(usageTable)
    .values({ id: SINGLE_ROW_ID, ...usage })
    .onConflictDoUpdate({ target: usageTable.id, set: usage })
    .run();
  queryClient.setQueryData(USAGE_QUERY_KEY, usage);
}

export function incrementUsage(services: StorageServices, counter: UsageCounter): void {
  updateUsage(services, { [counter]: getUsage(services.database)[counter] + 1 });
}
