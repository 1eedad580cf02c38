import { useTranslation } from 'react-i18next';

import { useQuantityFormatter } from '@/features/checklist';
import { toLocalDate, type CalendarDate } from '@/shared/domain/calendarDate';
import { memoize } from '@/shared/domain/memoize';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices, useToday } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';

import type { ReportContext } from '../domain/report/reportContext';

export function useReportContext(hasPrices: boolean): ReportContext {
  const { t } = useTranslation(['export', 'files']);
  const { locale } = useServices();
  const fullDate = memoize((date: CalendarDate) =>
    toLocalDate(date).toLocaleDateString(locale.getLanguageTag(), {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
  );
  return {
    t,
    hasPrices,
    homeName: useActiveHome()?.name ?? '',
    today: useToday(),
    format: { ...useFormatters(), fullDate, quantity: useQuantityFormatter() },
  };
}
