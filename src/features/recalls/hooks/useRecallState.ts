import { useActiveHome } from '@/shared/sync';

import { getRecallState, type Product, type RecallState } from '../domain/recallState';

export function useCanReceiveRecalls(): boolean {
  return useActiveHome()?.capabilities.canReceiveRecalls ?? false;
}

export function useRecallState(product: Product): RecallState {
  return getRecallState(product, useCanReceiveRecalls());
}
