import { ForecastPreviewScreen } from './screens/ForecastPreviewScreen';

export { ForecastBanners } from './components/ForecastBanners';
export { ForecastScheduleTab } from './components/ForecastScheduleTab';
export { ItemDelayBanner } from './components/ItemDelayBanner';
export { getExpectedDate, isOnSite } from './domain/arrival';
export { useIsProjectAtRisk } from './hooks/useProjectForecast';
export { default as forecastStrings } from './locales/en.json';

export const forecastRoutes = {
  ForecastPreview: ForecastPreviewScreen,
};
