import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { Badge } from '@/shared/ui';

import { getWarrantyStatus } from '../domain/warrantyStatus';

export function WarrantyBadge({ warrantyUntil }: { warrantyUntil: CalendarDate }): ReactNode {
  const { t } = useTranslation('records');
  const format = useFormatters();
  const status = getWarrantyStatus(warrantyUntil, useToday());
  switch (status.kind) {
    case 'ended':
      return <Badge label={t('warranty.ended')} />;
    case 'endingSoon':
      return <Badge tone="warning" label={t('warranty.endsIn', { count: status.dayCount })} />;
    case 'endingThisYear':
      return (
        <Badge tone="success" label={t('warranty.until', { end: format.date(warrantyUntil) })} />
      );
    case 'active':
      return <Badge tone="success" label={t('warranty.until', { end: status.endYear })} />;
  }
}
