import type Big from 'big.js';

import { convertInputTable, SINGLE_ROW_ID, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

export const CONVERT_INPUT_QUERY_KEY = ['convertInput'];

/** The base row of the Convert screen and its amount. */
export interface ConvertInput {
  currencyCode: string;
  amount: Big;
}

/** Returns `null` until the user first enters an amount. */
export function getConvertInput(database: AppDatabase): ConvertInput | null {
  return database.select().from(convertInputTable).get() ?? null;
}

export function saveConvertInput(
  { database, queryClient }: StorageServices,
  input: ConvertInput
): void {
  database
    .insert(convertInputTable)
    .values({ id: SINGLE_ROW_ID, ...input })
    .onConflictDoUpdate({ target: convertInputTable.id, set: input })
    .run();
  queryClient.setQueryData(CONVERT_INPUT_QUERY_KEY, input);
}
