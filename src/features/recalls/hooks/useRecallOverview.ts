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
  /** Only the groups that have products, most urgent first. */
  groups: { name: GroupName; products: Product[] }[];
}

export function useRecallOverview(): RecallOverview {
  const canReceiveRecalls = useCanReceiveRecalls();
  const products = listProducts(useHomeReader());
  const groups = GROUP_NAMES.map(name => ({
    name,
    products: products.filter(
      product => GROUP_NAMES_BY_STATE[getRecallState(product, canReceiveRecalls)] === name,
    ),
  }));
  return { canReceiveRecalls, groups: groups.filter(group => group.products.length > 0) };
}
