import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import commonStrings from './locales/en.json';

/** Creates the i18next instance from the `common` namespace and one namespace per feature. */
export function createI18n(featureStrings: ResourceLanguage): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { common: commonStrings, ...featureStrings } },
    defaultNS: 'common',
    initAsync: false,
    // React escapes what it renders, and users' text must not be read as a nested key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
