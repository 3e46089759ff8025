import dayjs from 'dayjs';
import { delay } from 'es-toolkit';

import { FREE_ENTITLEMENT, type Billing, type Entitlement, type Plan } from '~/shared/services';

export const SUBSCRIPTIONS = ['none', 'monthly', 'yearly', 'expired'] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'failed', 'pending'] as const;

export interface FakeBillingState {
  subscription: (typeof SUBSCRIPTIONS)[number];
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  hasPlans: boolean;
  storeLatencyMs: number;
}

interface FakeBillingStore {
  getState(): FakeBillingState;
  setState(changes: Partial<FakeBillingState>): void;
}

const SANDBOX_PLANS: Plan[] = [
  { id: 'yearly', price: '19.99', currencyCode: 'USD' },
  { id: 'monthly', price: '2.99', currencyCode: 'USD' },
];

function createEntitlement(subscription: FakeBillingState['subscription']): Entitlement {
  const today = dayjs().startOf('day');
  switch (subscription) {
    case 'none':
      return FREE_ENTITLEMENT;
    case 'monthly':
      return { isPro: true, plan: 'monthly', expiresAt: today.add(1, 'month').toDate() };
    case 'yearly':
      return { isPro: true, plan: 'yearly', expiresAt: today.add(1, 'year').toDate() };
    case 'expired':
      return { isPro: true, plan: 'monthly', expiresAt: today.toDate() };
  }
}

/** A sandbox store whose subscription and next purchase outcome are the state of `store`. */
export function createFakeBilling(store: FakeBillingStore): Billing {
  async function fetchState(): Promise<FakeBillingState> {
    await delay(store.getState().storeLatencyMs);
    return store.getState();
  }

  return {
    getEntitlement: async () => createEntitlement(store.getState().subscription),
    getPlans: async () => ((await fetchState()).hasPlans ? SANDBOX_PLANS : []),
    restore: async () => createEntitlement((await fetchState()).subscription),
    async purchase(planId) {
      const { purchaseOutcome } = await fetchState();
      if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
      store.setState({ subscription: planId });
      return { status: 'purchased', entitlement: createEntitlement(planId) };
    },
  };
}
