import { ActivityScreen } from './screens/ActivityScreen';

export { useActivityAction } from './hooks/useActivityAction';
export { default as activityStrings } from './locales/en.json';

export const activityRoutes = { Activity: ActivityScreen };
