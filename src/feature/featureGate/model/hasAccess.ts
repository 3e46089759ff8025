import { getFeatureLimit, type Feature } from '@core/featureLimits';
import { getCustomRules } from '~/entity/customRule';
import { getEntitlement, getUsage } from '~/entity/entitlement';
import type { AppDatabase } from '~/shared/database';

/** Returns whether the user's tier allows one more use of `feature`. */
export function hasAccess(database: AppDatabase, feature: Feature): boolean {
  const usedCounts: Partial<Record<Feature, number>> = {
    ...getUsage(database),
    customRules: getCustomRules(database).filter((rule) => rule.isActive).length,
  };
  return (usedCounts[feature] ?? 0) < getFeatureLimit(feature, getEntitlement(database).isPro);
}
