import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { CardList, Section, Text, ValueRow } from '@/shared/ui';

import { useRecallListing } from '../hooks/useRecallListing';

export function RecallCoverageSection(): ReactNode {
  const { t } = useTranslation('recalls');
  const format = useFormatters();
  const { clock } = useServices();
  const { data, dataUpdatedAt } = useRecallListing();
  return (
    <Section title={t('coverage.title')}>
      <CardList>
        <ValueRow label={t('coverage.region')} value={t('coverage.unitedStates')} />
        {data && (
          <>
            <ValueRow
              label={t('coverage.period')}
              value={format.dateRange(data.coverage.earliestDate, data.coverage.latestDate)}
            />
            <ValueRow
              label={t('coverage.matchableCount')}
              value={format.number(data.coverage.matchableCount)}
            />
            <ValueRow
              label={t('coverage.lastUpdated')}
              value={format.elapsedTime(dataUpdatedAt, clock.now())}
            />
          </>
        )}
      </CardList>
      <Text variant="secondary">{t('coverage.limits')}</Text>
    </Section>
  );
}
