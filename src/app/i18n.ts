import { createI18n } from '@/shared/i18n/createI18n';
import type commonStrings from '@/shared/i18n/locales/en.json';

import { featureStrings } from './featureStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof featureStrings & { common: typeof commonStrings };
  }
}

export const i18n = createI18n(featureStrings);
