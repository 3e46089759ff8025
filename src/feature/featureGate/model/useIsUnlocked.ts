import { isFeatureUnlocked, type Feature } from '@core/featureLimits';
import { useEntitlement } from '~/entity/entitlement';

/** Tells a screen whether to draw a lock. Actions go through `useRequestAccess`. */
export function useIsUnlocked(feature: Feature): boolean {
  return isFeatureUnlocked(feature, useEntitlement().isPro);
}
