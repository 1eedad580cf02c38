import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useToday } from '@/shared/ports';
import { useHomeReader, useRows } from '@/shared/sync';

import { listOwnedProducts, type OwnedProduct } from '../domain/ownedProducts';
import { listSuggestions, type Suggestion } from '../domain/suggestions';
import { listActiveWarranties, type Warranty } from '../domain/warranties';

const productsByReader = new WeakMap<object, OwnedProduct[]>();

/** The banner, the dashboard section and the notifications share one list after each edit. */
function useOwnedProducts(): OwnedProduct[] {
  const reader = useHomeReader();
  const products = productsByReader.get(reader) ?? listOwnedProducts(reader);
  productsByReader.set(reader, products);
  return products;
}

function selectWithWarranty(products: OwnedProduct[]): OwnedProduct[] {
  return products.filter(product => product.warrantyUntil);
}

/** Returns the same list after an unrelated edit, which then reschedules no notification. */
export function useActiveWarranties(): Warranty[] {
  const selectStableProducts = useShallow(selectWithWarranty);
  const products = selectStableProducts(useOwnedProducts());
  const today = useToday();
  return useMemo(() => listActiveWarranties(products, today), [products, today]);
}

export function useSuggestions(): Suggestion[] {
  const products = useOwnedProducts();
  const reminders = useRows('reminder');
  return useMemo(() => {
    const productNames = products.filter(({ paintColor }) => !paintColor).map(({ name }) => name);
    return listSuggestions(productNames, reminders);
  }, [products, reminders]);
}
