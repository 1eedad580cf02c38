import { ItemDetailScreen } from './screens/ItemDetailScreen';

export { default as itemDetailStrings } from './locales/en.json';

export const itemDetailRoutes = {
  ItemDetail: { screen: ItemDetailScreen, linking: 'items/:itemId' },
};
