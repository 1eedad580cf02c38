export { default as dashboardStrings } from './locales/en.json';
export { HomeOverviewScreen } from './screens/HomeOverviewScreen';
