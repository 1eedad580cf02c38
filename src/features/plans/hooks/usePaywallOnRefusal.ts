import { useNavigation } from '@react-navigation/native';

import { useSyncEvent } from '@/shared/sync';

import { getPaywallReason } from '../domain/paywallReason';

/** Opens the paywall when the server refuses an edit with 402. */
export function usePaywallOnRefusal(): void {
  const navigation = useNavigation();
  useSyncEvent('planLimitReached', ({ code }) =>
    navigation.navigate('Paywall', { reason: getPaywallReason(code), hasRefusedEdit: true }),
  );
}
