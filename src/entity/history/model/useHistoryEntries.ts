import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { HISTORY_QUERY_KEY } from '~/shared/database';
import { useServices } from '~/shared/services';

import type { HistoryEntry, HistoryFilter, HistoryListEntry } from './HistoryEntry';
import { getHistoryPage, HISTORY_PAGE_SIZE } from '../api/historyQueries';

interface HistoryEntries {
  entries: HistoryListEntry[];
  loadNextPage(): void;
}

export function useHistoryEntries(filter: HistoryFilter): HistoryEntries {
  const { database } = useServices();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'list', filter],
    queryFn: ({ pageParam }: { pageParam: HistoryEntry | null }) =>
      getHistoryPage(database, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1],
    initialData: () => ({ pages: [getHistoryPage(database, filter, null)], pageParams: [null] }),
    staleTime: Infinity,
  });
  const entries = useMemo(() => data.pages.flat(), [data]);
  return { entries, loadNextPage: () => fetchNextPage({ cancelRefetch: false }) };
}
