export { getEntitlement, saveEntitlement } from './api/entitlementQueries';
export { getUsage, incrementUsage, updateUsage, type UsageCounter } from './api/usageQueries';
export { getResetDate } from './model/getCurrentUsage';
export { syncEntitlement, useEntitlementSync } from './model/syncEntitlement';
export { useEntitlement } from './model/useEntitlement';
export { useUsage } from './model/useUsage';
