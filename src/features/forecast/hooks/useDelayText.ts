import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';

import type { Delay, Forecast } from '../domain/forecast';
import type { ItemDelay } from '../domain/itemDelay';

interface DelayText {
  /** "4 days" */
  formatDays(dayCount: number): string;
  /** "Cabinets: 4 days late" */
  describeDelay(delay: Delay): string;
  /** "Arrives Feb 5, needed Feb 1" */
  describeArrival(delay: ItemDelay): string;
  /** "Your finish date would move to Mar 8" */
  describeFinish(forecast: Forecast): string;
}

export function useDelayText(): DelayText {
  const { t } = useTranslation(['forecast', 'common']);
  const format = useFormatters();
  const formatDays = (count: number): string => t('common:dayCount', { count });

  return {
    formatDays,
    describeDelay: delay => {
      const days = formatDays(delay.dayCount);
      return delay.kind === 'item'
        ? t(`delay.${delay.arrival.kind}`, { name: delay.item.name, days })
        : t(`delay.${delay.kind}`, { name: delay.phase.name, days });
    },
    describeArrival: ({ arrival, phase }) =>
      t(`arrival.${arrival.kind}`, {
        date: format.date(arrival.date),
        neededDate: format.date(phase.startDate),
      }),
    describeFinish: ({ schedule, mainDelay, finishShiftDays }) => {
      const date = format.date(schedule.finishDate);
      if (finishShiftDays === 0) return t('finish.stays', { date });
      const isUnordered = mainDelay?.kind === 'item' && mainDelay.arrival.kind === 'unordered';
      return t(isUnordered ? 'finish.movesIfOrdered' : 'finish.moves', { date });
    },
  };
}
