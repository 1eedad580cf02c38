import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useToday } from '@/shared/ports';
import { useHomeReader } from '@/shared/sync';

import { listOwnedProducts, listProductsWithWarranty } from '../domain/ownedProducts';
import { listSuggestions, type Suggestion } from '../domain/suggestions';
import { listActiveWarranties, type Warranty } from '../domain/warranties';

/** Returns the same list after an unrelated edit, which then reschedules no notification. */
export function useActiveWarranties(): Warranty[] {
  const listStableProducts = useShallow(listProductsWithWarranty);
  const products = listStableProducts(useHomeReader());
  const today = useToday();
  return useMemo(() => listActiveWarranties(products, today), [products, today]);
}

export function useSuggestions(): Suggestion[] {
  const reader = useHomeReader();
  return useMemo(() => {
    const productNames = listOwnedProducts(reader)
      .filter(({ paintColor }) => !paintColor)
      .map(({ name }) => name);
    return listSuggestions(productNames, reader.listRows('reminder'));
  }, [reader]);
}
