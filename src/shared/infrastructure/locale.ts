import { getCurrencies, getLocales, usesMetricSystem } from 'react-native-localize';

import type { DeviceLocale } from '@/shared/ports';

export const nativeLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-US',
  getUnits: () => (usesMetricSystem() ? 'metric' : 'imperial'),
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
