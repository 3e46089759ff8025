import { useQuery } from '@tanstack/react-query';

export const CLOCK_INTERVAL_MS = 30_000;

/** Returns the current time, updated twice a minute and on return to the foreground. */
export function useNow(): Date {
  return useQuery({
    queryKey: ['now'],
    queryFn: () => new Date(),
    initialData: () => new Date(),
    refetchInterval: CLOCK_INTERVAL_MS,
    refetchOnMount: false,
  }).data;
}
