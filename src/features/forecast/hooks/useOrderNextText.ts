import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';

import type { OrderNextEntry } from '../domain/orderNext';

interface OrderNextText {
  /** "Takes 7 days · Flooring" */
  describeReason(entry: OrderNextEntry): string;
  /** "Each day after Jan 14 moves your finish a day" */
  describeWaitingCost(entry: OrderNextEntry): string;
}

export function useOrderNextText(shouldNameProject: boolean): OrderNextText {
  const { t } = useTranslation(['forecast', 'common']);
  const format = useFormatters();

  return {
    describeReason: ({ timing, project }) => {
      const reason = t('orderNext.reason', {
        count: timing.leadTimeDays,
        phase: timing.phase.name,
      });
      return shouldNameProject ? `${reason} · ${project.name}` : reason;
    },
    describeWaitingCost: ({ waitingCost }) => {
      switch (waitingCost.kind) {
        case 'deadline':
          return t('orderNext.cost.deadline', { date: format.date(waitingCost.lastSafeDate) });
        case 'finishDelay':
          return t('orderNext.cost.finishDelay', {
            days: t('common:dayCount', { count: waitingCost.dayCount }),
          });
        default:
          return t(`orderNext.cost.${waitingCost.kind}`);
      }
    },
  };
}
