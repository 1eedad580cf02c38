import { useTranslation } from 'react-i18next';

import type { UnitSystem } from '@/shared/domain/entities';
import { useServices } from '@/shared/ports';
import type { Choice } from '@/shared/ui';

const UNITS: readonly UnitSystem[] = ['imperial', 'metric'];

export function useUnitChoices(): Choice<UnitSystem>[] {
  const { t } = useTranslation('homes');
  return UNITS.map(value => ({ value, label: t(`units.${value}`) }));
}

/** The device's currency comes first. It and `currentCurrency` are offered even without a name. */
export function useCurrencyChoices(currentCurrency: string): Choice<string>[] {
  const { t } = useTranslation('homes');
  const { locale } = useServices();
  const namesByCode: Record<string, string> = t('currencies', { returnObjects: true });
  const codes = new Set([locale.getCurrency(), ...Object.keys(namesByCode), currentCurrency]);
  return [...codes].map(code => ({
    value: code,
    label: namesByCode[code] ? `${namesByCode[code]} (${code})` : code,
  }));
}
