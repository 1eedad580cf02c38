import { ExportScreen } from './screens/ExportScreen';

export { ExportButton, ExportRow } from './components/exportLinks';
export { useCalendarExportActions } from './hooks/useCalendarExport';
export { default as exportStrings } from './locales/en.json';

export const exportRoutes = { Export: { screen: ExportScreen, linking: 'export' } };
