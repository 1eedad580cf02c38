export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** Price as the store formats it for the buyer, such as "$4.99". */
  displayPrice: string;
}

/** A store subscription. The server verifies `purchaseToken` before it grants the plan. */
export interface Entitlement {
  planId: string;
  purchaseToken: string;
  /** Milliseconds since the Unix epoch. */
  expiresAt: number;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** The app store's own billing. Every method rejects when the store fails. */
export interface Billing {
  /** Resolves to an empty list when purchases are not available. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement | null>;
}
