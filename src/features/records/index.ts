import { CompleteProjectScreen } from './screens/CompleteProjectScreen';
import { RecordEntryScreen } from './screens/RecordEntryScreen';
import { RoomProductsScreen } from './screens/RoomProductsScreen';
import { RoomPurchasesScreen } from './screens/RoomPurchasesScreen';

export { buildProjectEntries } from './application/buildProjectEntries';
export { CompletionBanner } from './components/completion/CompletionBanner';
export { getEntryAppearance } from './components/entryAppearance';
export { getEntryTitle } from './domain/entries';
export { getItemPrice } from './domain/recordSources';
export { useCompletionActions } from './hooks/useCompletionActions';
export { default as recordsStrings } from './locales/en.json';
export { RecordsScreen } from './screens/RecordsScreen';

export const recordsRoutes = {
  CompleteProject: CompleteProjectScreen,
  RecordEntry: { screen: RecordEntryScreen, linking: 'records/:entryId' },
  RoomProducts: RoomProductsScreen,
  RoomPurchases: RoomPurchasesScreen,
};
