import { useNavigation } from '@react-navigation/native';

import { isRecordEntry, type OwnedProduct } from '../domain/ownedProducts';

export function useOpenProduct(): (product: OwnedProduct) => void {
  const navigation = useNavigation();
  return product =>
    isRecordEntry(product)
      ? navigation.navigate('RecordEntry', { entryId: product.id })
      : navigation.navigate('ItemDetail', { itemId: product.id });
}
