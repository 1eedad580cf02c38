import type { Billing } from '@/shared/ports';

/** A release build offers no plans until an adapter for the store's billing replaces this. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new Error(`Store billing is not available, so planId "${planId}" cannot be purchased`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
};
