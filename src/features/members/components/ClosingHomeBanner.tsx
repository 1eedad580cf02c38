import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome } from '@/shared/sync';
import { Banner } from '@/shared/ui';

/** Shows during the days for which a home outlives the account of its owner. */
export function ClosingHomeBanner(): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormatters();
  const home = useActiveHome();
  if (!home?.closesAt) return null;
  const date = format.date(toCalendarDate(Date.parse(home.closesAt)));

  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t('closing.title', { homeName: home.name, date })}
      message={t(home.role === 'contractor' ? 'closing.contractorMessage' : 'closing.message')}
    />
  );
}
