import { useNavigation } from '@react-navigation/native';

import type { OwnedProduct } from '../domain/ownedProducts';

export function useOpenProduct(): (product: OwnedProduct) => void {
  const navigation = useNavigation();
  return ({ entity, row }) =>
    entity === 'item'
      ? navigation.navigate('ItemDetail', { itemId: row.id })
      : navigation.navigate('RecordEntry', { entryId: row.id });
}
