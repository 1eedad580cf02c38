import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Banner, Button } from '@/shared/ui';

import type { StartFeasibility } from '../domain/startFeasibility';

interface StartFeasibilityBannerProps {
  feasibility: StartFeasibility;
  onChooseStart: (startDate: CalendarDate) => void;
}

export function StartFeasibilityBanner({
  feasibility: { lateItemCount, earliestStart, finishDate },
  onChooseStart,
}: StartFeasibilityBannerProps): ReactNode {
  const { t } = useTranslation('projects');
  const format = useFormatters();
  if (lateItemCount === 0) {
    return (
      <Banner
        tone="success"
        icon={CalendarCheck}
        title={t('feasibility.onTimeTitle')}
        message={t('feasibility.onTimeMessage', { date: format.date(finishDate) })}
      />
    );
  }
  const date = format.date(earliestStart);
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={t('feasibility.lateTitle', { count: lateItemCount })}
      message={t('feasibility.lateMessage', { date })}
    >
      <Button
        variant="secondary"
        isCompact
        label={t('feasibility.useDate', { date })}
        onPress={() => onChooseStart(earliestStart)}
      />
    </Banner>
  );
}
