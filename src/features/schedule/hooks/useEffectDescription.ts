import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';

import type { ScheduleEffect } from '../domain/scheduleEffect';

/** Returns a formatter for text such as "Finish moves to Mar 6. 19 order dates move too." */
export function useEffectDescription(): (effect: ScheduleEffect) => string {
  const { t } = useTranslation('schedule');
  const format = useFormatters();
  return ({ finishDate, finishShiftDays, movedOrderDateCount }) => {
    const finish = t(finishShiftDays === 0 ? 'effect.finishStays' : 'effect.finishMoves', {
      date: format.date(finishDate),
    });
    return movedOrderDateCount === 0
      ? finish
      : `${finish} ${t('effect.orderDates', { count: movedOrderDateCount })}`;
  };
}
