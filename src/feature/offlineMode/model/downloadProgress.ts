import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

const PROGRESS_QUERY_KEY = ['offlineDownloadProgress'];

export function setDownloadProgress(queryClient: QueryClient, progress: number): void {
  queryClient.setQueryData(PROGRESS_QUERY_KEY, progress);
}

/** Returns the completed fraction of the latest offline download, from 0 to 1. */
export function useDownloadProgress(): number {
  return useQuery<number>({ queryKey: PROGRESS_QUERY_KEY, queryFn: skipToken }).data ?? 0;
}
