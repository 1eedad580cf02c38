import type { DeviceLocale } from '@/shared/ports';

export const REGIONS = {
  'en-US': { units: 'imperial', currency: 'USD' },
  'en-GB': { units: 'metric', currency: 'GBP' },
  'en-NZ': { units: 'metric', currency: 'NZD' },
  'de-DE': { units: 'metric', currency: 'EUR' },
  'ja-JP': { units: 'metric', currency: 'JPY' },
} as const;

export type FakeLanguageTag = keyof typeof REGIONS;

export interface FakeLocale extends DeviceLocale {
  setLanguageTag(languageTag: FakeLanguageTag): void;
}

export function createFakeLocale(): FakeLocale {
  let languageTag: FakeLanguageTag = 'en-US';

  return {
    getLanguageTag: () => languageTag,
    getUnits: () => REGIONS[languageTag].units,
    getCurrency: () => REGIONS[languageTag].currency,
    setLanguageTag(value) {
      languageTag = value;
    },
  };
}
