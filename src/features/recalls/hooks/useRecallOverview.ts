import { useHomeReader } from '@/shared/sync';

import { listProducts } from '../domain/products';
import { getRecallState, type Product, type RecallState } from '../domain/recallState';
import { useCanReceiveRecalls } from './useRecallState';

const GROUP_NAMES = ['matched', 'unchecked', 'checked'] as const;

type GroupName = (typeof GROUP_NAMES)[number];

const GROUP_NAMES_BY_STATE: Record<RecallState, GroupName | null> = {
  confirmed: 'matched',
  possible: 'matched',
  unidentified: 'unchecked',
  unchecked: 'unchecked',
  dismissed: 'checked',
  notFound: 'checked',
  locked: null,
};

interface RecallOverview {
  canReceiveRecalls: boolean;
  /** Sorted by group, most urgent first. */
  entries: { groupName: GroupName; product: Product }[];
}

export function useRecallOverview(): RecallOverview {
  const canReceiveRecalls = useCanReceiveRecalls();
  const products = listProducts(useHomeReader());
  const entries = GROUP_NAMES.flatMap(groupName =>
    products
      .filter(
        product => GROUP_NAMES_BY_STATE[getRecallState(product, canReceiveRecalls)] === groupName,
      )
      .map(product => ({ groupName, product })),
  );
  return { canReceiveRecalls, entries };
}
