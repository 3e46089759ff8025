import { favoritesTable, type AppDatabase } from '~/shared/database';
import type { StorageServices } from '~/shared/services';

export const FAVORITES_QUERY_KEY = ['favorites'];

const DEFAULT_FAVORITE_CODES = ['USD', 'EUR', 'GBP', 'JPY'];

/** Returns the currency codes of the favourites in the user's order. */
export function getFavorites(database: AppDatabase): string[] {
  const rows = database.select().from(favoritesTable).orderBy(favoritesTable.position).all();
  return rows.map(({ code }) => code);
}

/** Replaces the favourites by `transformCodes` of the stored ones, without duplicates. */
export function updateFavorites(
  { database, queryClient }: StorageServices,
  transformCodes: (codes: string[]) => string[]
): void {
  const codes = [...new Set(transformCodes(getFavorites(database)))];
  database.transaction((transaction) => {
    transaction.delete(favoritesTable).run();
    transaction
      .insert(favoritesTable)
      .values(codes.map((code, position) => ({ code, position })))
      .run();
  });
  queryClient.setQueryData(FAVORITES_QUERY_KEY, codes);
}

export function insertDefaultFavorites(services: StorageServices, homeCurrency: string): void {
  if (getFavorites(services.database).length > 0) return;
  updateFavorites(services, () => [homeCurrency, ...DEFAULT_FAVORITE_CODES]);
}
