import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { ArchiveCard } from '../components/ArchiveCard';
import { CalendarSection } from '../components/CalendarSection';
import { ReportCard } from '../components/ReportCard';
import { ReportIllustration } from '../components/ReportIllustration';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('export');
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        <ReportIllustration />
        <ReportCard />
        <ArchiveCard />
        <CalendarSection />
      </ScrollBody>
    </Screen>
  );
}
