import { useTranslation } from 'react-i18next';

import type { OrderTiming } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';

/** Returns a function that states the order-by date and the phase that sets it. */
export function useOrderByExplanation(): (timing: OrderTiming | null) => string {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  return timing =>
    timing
      ? t('order.explanation', {
          date: format.date(timing.orderByDate),
          phase: timing.phase.name,
          start: format.date(timing.phase.startDate),
        })
      : t('order.explanationWithoutPhase');
}
