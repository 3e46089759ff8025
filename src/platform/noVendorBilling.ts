import { FREE_ENTITLEMENT, type Billing } from '~/shared/services';

/** The billing of a build without a subscription vendor: the free tier and no plans. */
export const noVendorBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ status: 'failed' }),
  restore: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
};
