import { ChecklistImportScreen } from './screens/ChecklistImportScreen';

export { useChecklistTransferActions } from './hooks/useChecklistTransferActions';
export { default as checklistTransferStrings } from './locales/en.json';

export const checklistTransferRoutes = { ChecklistImport: ChecklistImportScreen };
