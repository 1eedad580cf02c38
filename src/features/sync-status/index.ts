import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { RowSyncMarker } from './components/RowSyncMarker';
export { SyncIndicator } from './components/SyncIndicator';
export { SyncStatusRow } from './components/SyncStatusRow';
export { default as syncStatusStrings } from './locales/en.json';

export const syncStatusRoutes = { SyncStatus: { screen: SyncStatusScreen, linking: 'sync' } };
