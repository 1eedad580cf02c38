import type { Billing, BillingPlan, Clock, Entitlement } from '@/shared/ports';

const MILLISECONDS_PER_DAY = 86_400_000;
const PERIOD_DAYS = { month: 30, year: 365 };

const PLANS: BillingPlan[] = [
  { id: 'paid_monthly', period: 'month', displayPrice: '$4.99' },
  { id: 'paid_yearly', period: 'year', displayPrice: '$39.99' },
];

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail';

export interface FakeBilling extends Billing {
  setPlans(plans: BillingPlan[]): void;
  setEntitlement(entitlement: Entitlement | null): void;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
}

/** Builds an entitlement whose token the development server's purchase verifier accepts. */
export function createEntitlement(planId: string, expiresAt: number): Entitlement {
  return { planId, expiresAt, purchaseToken: `fake:${planId}:${expiresAt}` };
}

export function createFakeBilling(clock: Clock = Date): FakeBilling {
  let plans = PLANS;
  let entitlement: Entitlement | null = null;
  let outcome: PurchaseOutcome = 'succeed';

  return {
    getPlans: async () => plans,
    async purchase(planId) {
      const plan = plans.find(candidate => candidate.id === planId);
      if (plan === undefined || outcome === 'fail') {
        throw new Error(`The fake store refused the purchase of planId "${planId}"`);
      }
      if (outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      const expiresAt = clock.now() + PERIOD_DAYS[plan.period] * MILLISECONDS_PER_DAY;
      entitlement = createEntitlement(planId, expiresAt);
      return { status: 'purchased', entitlement };
    },
    restore: async () => entitlement,
    currentEntitlement: async () => entitlement,
    setPlans(value) {
      plans = value;
    },
    setEntitlement(value) {
      entitlement = value;
    },
    setPurchaseOutcome(value) {
      outcome = value;
    },
  };
}
