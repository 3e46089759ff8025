import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { AppDatabase } from '../database';
import { useServices } from './ServicesContext';
import { CLOCK_INTERVAL_MS } from '../lib/useNow';

interface DatabaseQueryOptions {
  /** The result changes with the clock, so it is also read periodically and on return to the foreground. */
  isTimeDependent?: boolean;
}

/** Reads from SQLite during the first render, and follows the writes that update `queryKey`. */
export function useDatabaseQuery<Result extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  readResult: (database: AppDatabase) => Result,
  { isTimeDependent = false }: DatabaseQueryOptions = {}
): Result {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey,
    queryFn: () => readResult(database),
    initialData: () => readResult(database),
    staleTime: Infinity,
    refetchInterval: isTimeDependent && CLOCK_INTERVAL_MS,
    refetchOnWindowFocus: isTimeDependent && 'always',
  });
  // `initialData` guarantees a value, which React Query cannot infer for a type parameter.
  return data as Result;
}
