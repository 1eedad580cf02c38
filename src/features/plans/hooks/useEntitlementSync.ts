import { useEffect, useEffectEvent, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { ApiError } from '@/shared/api';
import { useServices, type Entitlement } from '@/shared/ports';
import { useIsOnline } from '@/shared/sync';

import { useRedeemEntitlement } from './useAccountPlan';

/**
 * Sends the store's current subscription to the server at launch, on reconnect and on foreground.
 * That delivers a renewal, and a purchase whose first verification request failed.
 */
export function useEntitlementSync(): void {
  const { billing, clock, lifecycle, crashReports } = useServices();
  const isOnline = useIsOnline();
  const redeemEntitlement = useRedeemEntitlement();
  const redeemedEntitlement = useRef<Entitlement | null>(null);

  const syncEntitlement = useEffectEvent(async () => {
    try {
      const entitlement = await billing.currentEntitlement();
      if (!entitlement || entitlement.expiresAt <= clock.now()) return;
      // A store may renew a subscription under the same token, so the expiry is compared too.
      if (shallow(entitlement, redeemedEntitlement.current)) return;
      await redeemEntitlement(entitlement);
      redeemedEntitlement.current = entitlement;
    } catch (error) {
      // A failed request is repeated at the next trigger, and Restore explains a refusal.
      if (!(error instanceof ApiError)) crashReports.recordError(error as Error);
    }
  });

  useEffect(() => {
    if (!isOnline) return undefined;
    void syncEntitlement();
    return lifecycle.subscribe(isInForeground => {
      if (isInForeground) void syncEntitlement();
    });
  }, [isOnline, lifecycle]);
}
