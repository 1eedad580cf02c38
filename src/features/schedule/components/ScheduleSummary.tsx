import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { CardList, StatRow } from '@/shared/ui';

import type { Schedule } from '../domain/schedule';
import { countDaysInRange } from '../domain/scheduleEdits';

interface ScheduleSummaryProps {
  schedule: Schedule;
  onEditStart?: () => void;
}

export function ScheduleSummary({ schedule, onEditStart }: ScheduleSummaryProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormatters();
  const { startDate, finishDate } = schedule;
  const count = countDaysInRange({ startDate, endDate: finishDate });
  return (
    <CardList>
      <StatRow
        stats={[
          {
            label: t('summary.start'),
            value: format.date(startDate),
            color: onEditStart && 'primary',
            onPress: onEditStart,
          },
          { label: t('summary.finish'), value: format.date(finishDate) },
          { label: t('summary.length'), value: t('common:dayCount', { count }) },
        ]}
      />
    </CardList>
  );
}
