import { RecallsScreen } from './screens/RecallsScreen';

export { RecallAlert } from './components/RecallAlert';
export { RecallBanners } from './components/RecallBanners';
export { RecallCoverageNote } from './components/RecallCoverageNote';
export { RecallStatusSection } from './components/RecallStatusSection';
export { getProductKey, getProductPath, isRecordEntry } from './domain/products';
export { canBeRecalled } from './domain/recallState';
export { useOpenProduct } from './hooks/useOpenProduct';
export { useRecallNotifications } from './hooks/useRecallNotifications';
export { useCanReceiveRecalls, useRecallState } from './hooks/useRecallState';
export { default as recallsStrings } from './locales/en.json';

export const recallsRoutes = { Recalls: RecallsScreen };
