import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '@/shared/api';
import { useServices, type BillingPlan, type Entitlement } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { useAccountPlan, useRedeemEntitlement } from './useAccountPlan';

export type PaywallState =
  'ownerManaged' | 'subscribed' | 'loading' | 'storeFailed' | 'unavailable' | 'offered';

/** Why the last purchase or restore did not unlock the plan. */
export type PurchaseOutcome =
  'cancelled' | 'nothingToRestore' | 'storeFailed' | 'inUse' | 'rejected' | 'unconfirmed';

export interface Paywall {
  state: PaywallState;
  offers: BillingPlan[];
  selectedOffer: BillingPlan | undefined;
  outcome: PurchaseOutcome | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  selectOffer: (planId: string) => void;
  purchase: (planId: string) => void;
  restore: () => void;
  reloadOffers: () => void;
}

function classifyFailure(error: unknown): PurchaseOutcome {
  if (!(error instanceof ApiError)) return 'storeFailed';
  if (hasErrorCode(error, 'purchase_in_use')) return 'inUse';
  return error.isRefusal ? 'rejected' : 'unconfirmed';
}

export function usePaywall(): Paywall {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { billing } = useServices();
  const home = useActiveHome();
  const plan = useAccountPlan();
  const redeemEntitlement = useRedeemEntitlement();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const offersQuery = useQuery({
    queryKey: ['billingPlans'],
    queryFn: () => billing.getPlans(),
    meta: { isPersisted: false },
  });
  const offers = offersQuery.data ?? [];

  const unlockPlan = async (entitlement: Entitlement, message: string): Promise<void> => {
    await redeemEntitlement(entitlement);
    showToast({ message });
    if (navigation.isFocused()) navigation.goBack();
  };
  const callbacks = {
    onMutate: () => setOutcome(null),
    onError: (error: Error) => setOutcome(classifyFailure(error)),
  };
  const purchase = useMutation({
    ...callbacks,
    mutationFn: async (planId: string) => {
      const result = await billing.purchase(planId);
      if (result.status === 'cancelled') setOutcome('cancelled');
      else await unlockPlan(result.entitlement, t('purchased'));
    },
  });
  const restore = useMutation({
    ...callbacks,
    mutationFn: async () => {
      const entitlement = await billing.restore();
      if (entitlement) await unlockPlan(entitlement, t('restored'));
      else setOutcome('nothingToRestore');
    },
  });

  const getState = (): PaywallState => {
    if (home && !home.capabilities.canManageBilling) return 'ownerManaged';
    if (plan?.isPaid && home?.capabilities.canUseBudget !== false) return 'subscribed';
    if (offers.length > 0) return 'offered';
    if (offersQuery.isFetching) return 'loading';
    return offersQuery.isError ? 'storeFailed' : 'unavailable';
  };

  return {
    state: getState(),
    offers,
    selectedOffer: offers.find(offer => offer.id === selectedId) ?? offers[0],
    outcome,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    selectOffer: setSelectedId,
    purchase: purchase.mutate,
    restore: () => restore.mutate(),
    reloadOffers: () => offersQuery.refetch(),
  };
}
