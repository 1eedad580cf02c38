import { useQueryClient } from '@tanstack/react-query';

import { toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Entitlement } from '@/shared/ports';
import { PROFILE_QUERY_KEY, useApi, useProfile, useSyncEngine } from '@/shared/sync';

export interface AccountPlan {
  isPaid: boolean;
  /** In the past after a lapse, and null for a plan that has no end. */
  endDate: CalendarDate | null;
}

/** The signed-in user's own plan. Null until it has been fetched once. */
export function useAccountPlan(): AccountPlan | null {
  const { data: profile } = useProfile();
  if (!profile) return null;
  return {
    isPaid: profile.plan === 'paid',
    endDate: profile.planExpiresAt === null ? null : toCalendarDate(profile.planExpiresAt),
  };
}

/** Returns a function that has the server verify `entitlement`, then fetches what it unlocks. */
export function useRedeemEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const engine = useSyncEngine();
  return async ({ purchaseToken }) => {
    const profile = await api.post('/purchases', { body: { purchaseToken } });
    queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    await engine.syncNow();
  };
}
