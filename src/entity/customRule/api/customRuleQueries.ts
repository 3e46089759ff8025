import { and, eq, sql } from 'drizzle-orm';

import type { CustomRule, CustomRuleInput } from '@core/money/customRule';
import { customRulesTable, type AppDatabase } from '~/shared/database';
import { createId } from '~/shared/lib/createId';
import type { StorageServices } from '~/shared/services';

export const CUSTOM_RULES_QUERY_KEY = ['customRules'];

/** Returns every rule in the order of creation. */
export function getCustomRules(database: AppDatabase): CustomRule[] {
  return database
    .select()
    .from(customRulesTable)
    .orderBy(sql`rowid`)
    .all();
}

/** Inserts a rule, or updates the one with `input.id`. An active rule deactivates the others of its pair. */
export function saveCustomRule(
  { database, queryClient }: StorageServices,
  input: CustomRuleInput & Partial<CustomRule>
): void {
  const storedRule = getCustomRules(database).find(({ id }) => id === input.id);
  const activatedAt = input.isActive
    ? (input.activatedAt ?? storedRule?.activatedAt ?? new Date())
    : null;
  const rule = { ...input, id: input.id ?? createId(), activatedAt };

  database.transaction((transaction) => {
    if (rule.isActive) {
      transaction
        .update(customRulesTable)
        .set({ isActive: false, activatedAt: null })
        .where(and(eq(customRulesTable.from, rule.from), eq(customRulesTable.to, rule.to)))
        .run();
    }
    transaction
      .insert(customRulesTable)
      .values(rule)
      .onConflictDoUpdate({ target: customRulesTable.id, set: rule })
      .run();
  });
  queryClient.setQueryData(CUSTOM_RULES_QUERY_KEY, getCustomRules(database));
}

export function deleteCustomRule({ database, queryClient }: StorageServices, id: string): void {
  database.delete(customRulesTable).where(eq(customRulesTable.id, id)).run();
  queryClient.setQueryData(CUSTOM_RULES_QUERY_KEY, getCustomRules(database));
}
