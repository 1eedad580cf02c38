import { useNavigation } from '@react-navigation/native';

import { useHomes, useSyncEngine } from '@/shared/sync';

/** Returns a function that opens the item in its home, or undefined if no home has the item. */
export function useOpenItem(itemId: string): (() => void) | undefined {
  const navigation = useNavigation();
  const { data } = useSyncEngine();
  const home = useHomes().find(({ id }) => data.getHome(id).reader.getRow('item', itemId));
  if (!home) return undefined;
  return () => {
    if (home.id !== data.activeHomeId) void data.selectHome(home.id);
    navigation.navigate('ItemDetail', { itemId });
  };
}
