import {
  createInstance,
  type i18n,
  type PostProcessorModule,
  type ResourceLanguage,
} from 'i18next';
import { initReactI18next } from 'react-i18next';

import commonStrings from './locales/en.json';

/** A sentence that ends in an abbreviation, such as the date "17. Feb.", takes no second period. */
const periodDeduplicator: PostProcessorModule = {
  type: 'postProcessor',
  name: 'periodDeduplicator',
  process: text => text.replace(/([^.\s])\.\.(?=\s|$)/g, '$1.'),
};

/** Creates the i18next instance from the `common` namespace and one namespace per feature. */
export function createI18n(featureStrings: ResourceLanguage): i18n {
  const instance = createInstance();
  void instance
    .use(initReactI18next)
    .use(periodDeduplicator)
    .init({
      lng: 'en',
      resources: { en: { common: commonStrings, ...featureStrings } },
      defaultNS: 'common',
      initAsync: false,
      postProcess: periodDeduplicator.name,
      // React escapes what it renders, and users' text must not be read as a nested key.
      interpolation: { escapeValue: false, skipOnVariables: true },
    });
  return instance;
}
