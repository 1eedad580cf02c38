import { useNavigation } from '@react-navigation/native';

import { isRecordEntry } from '../domain/products';
import type { Product } from '../domain/recallState';

export function useOpenProduct(): (product: Product) => void {
  const navigation = useNavigation();
  return product =>
    isRecordEntry(product)
      ? navigation.navigate('RecordEntry', { entryId: product.id })
      : navigation.navigate('ItemDetail', { itemId: product.id });
}
