export { paywall } from './model/paywall';
export { useIsUnlocked } from './model/useIsUnlocked';
export { useRequestAccess } from './model/useRequestAccess';
export { useWeeklyQuota } from './model/useWeeklyQuota';
export { AdBanner } from './ui/AdBanner';
export { ProBadge } from './ui/ProBadge';
