export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The price of one period, as decimal text in `currencyCode`. */
  price: string;
  currencyCode: string;
}

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | 'none';
  expiresAt: Date | null;
}

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, plan: 'none', expiresAt: null };

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' | 'failed' | 'pending' };

/** A subscription vendor. Each method rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
