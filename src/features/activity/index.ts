import { ActivityScreen } from './screens/ActivityScreen';

export { default as activityStrings } from './locales/en.json';

export const activityRoutes = { Activity: ActivityScreen };
