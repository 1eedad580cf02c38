import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useToday } from '@/shared/ports';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createNumberFormatters, type HomeFormat, type NumberFormatters } from './numberFormatters';

export type Formatters = DateFormatters & NumberFormatters & HomeFormat;

const FormattersContext = createContext<Formatters | null>(null);

/** Formats by the device's locale. `currency` and `units` default to those of its region. */
export function FormattersProvider({
  currency,
  units,
  children,
}: Partial<HomeFormat> & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const today = useToday();

  const formatters = useMemo(() => {
    const homeFormat = {
      currency: currency ?? locale.getCurrency(),
      units: units ?? locale.getUnits(),
    };
    return {
      ...homeFormat,
      ...createDateFormatters(locale.getLanguageTag(), today, t),
      ...createNumberFormatters(locale.getLanguageTag(), homeFormat, t),
    };
  }, [currency, locale, t, today, units]);

  return <FormattersContext.Provider value={formatters}>{children}</FormattersContext.Provider>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersProvider ancestor');
  return formatters;
}
