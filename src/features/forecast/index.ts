import { ForecastPreviewScreen } from './screens/ForecastPreviewScreen';
import { OrderNextScreen } from './screens/OrderNextScreen';

export { ForecastScheduleTab } from './components/ForecastScheduleTab';
export { ItemDelayBanner } from './components/ItemDelayBanner';
export { OrderNextSection } from './components/OrderNextSection';
export { ProjectForecastBanner } from './components/ProjectForecastBanner';
export { getExpectedDate } from './domain/arrival';
export { useIsProjectAtRisk } from './hooks/useProjectForecast';
export { default as forecastStrings } from './locales/en.json';

export const forecastRoutes = {
  ForecastPreview: ForecastPreviewScreen,
  OrderNext: OrderNextScreen,
};
