import { useDatabaseQuery, useStorageMutation } from '~/shared/services';

import { FAVORITES_QUERY_KEY, getFavorites, updateFavorites } from '../api/favoriteQueries';

/** Convert needs a source row and a result row. */
export const MIN_FAVORITE_COUNT = 2;

export function useFavorites(): string[] {
  return useDatabaseQuery(FAVORITES_QUERY_KEY, getFavorites);
}

export function useUpdateFavorites(): (transformCodes: (codes: string[]) => string[]) => void {
  return useStorageMutation(updateFavorites).mutate;
}
