/**
 * The free tier's limit for each gated feature; 0 means Pro only. Scans and sessions are counted
 * per week, and custom rules while they are active.
 */
export const FREE_LIMITS = {
  aiScans: 3,
  liveSessions: 10,
  customRules: 1,
  widgets: 0,
  watchApp: 0,
  offlineMode: 0,
  longCharts: 0,
  adFree: 0,
};

export type Feature = keyof typeof FREE_LIMITS;

export function isFeature(name: unknown): name is Feature {
  return Object.keys(FREE_LIMITS).some((feature) => feature === name);
}

export function getFeatureLimit(feature: Feature, isPro: boolean): number {
  return isPro ? Infinity : FREE_LIMITS[feature];
}

export function isFeatureUnlocked(feature: Feature, isPro: boolean): boolean {
  return getFeatureLimit(feature, isPro) > 0;
}
