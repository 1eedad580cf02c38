import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { Text } from '@/shared/ui';

import { useRecallListing } from '../hooks/useRecallListing';

/** The region and date of the recall data, which belong beside every "No recall found". */
export function RecallCoverageNote(): ReactNode {
  const { t } = useTranslation('recalls');
  const format = useFormatters();
  const { clock } = useServices();
  const { data, dataUpdatedAt } = useRecallListing();
  return (
    <Text variant="label">
      {data
        ? t('coverage.note', {
            date: format.date(data.coverage.latestDate),
            time: format.elapsedTime(dataUpdatedAt, clock.now()),
          })
        : t('coverage.regionOnly')}
    </Text>
  );
}
