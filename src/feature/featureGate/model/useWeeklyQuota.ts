import { FREE_LIMITS } from '@core/featureLimits';
import { getResetDate, useEntitlement, useUsage, type UsageCounter } from '~/entity/entitlement';

interface WeeklyQuota {
  limit: number;
  remainingCount: number;
  /** The calendar date of next Monday. */
  resetDate: string;
}

/** Returns `null` for Pro, which has no weekly quota. */
export function useWeeklyQuota(counter: UsageCounter): WeeklyQuota | null {
  const { isPro } = useEntitlement();
  const usage = useUsage();
  if (isPro) return null;

  const limit = FREE_LIMITS[counter];
  return {
    limit,
    remainingCount: Math.max(0, limit - usage[counter]),
    resetDate: getResetDate(usage.weekStart),
  };
}
