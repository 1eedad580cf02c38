import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature } from '@/features/plans';
import { CardList, EmptyState, Screen, ScrollBody, Section, StackHeader } from '@/shared/ui';

import { RecallCoverageSection } from '../components/RecallCoverageSection';
import { RecallProductRow } from '../components/RecallProductRow';
import { RecallsIllustration } from '../components/RecallsIllustration';
import { useRecallOverview } from '../hooks/useRecallOverview';

export function RecallsScreen(): ReactNode {
  const { t } = useTranslation('recalls');
  const { canReceiveRecalls, groups } = useRecallOverview();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        {groups.map(({ name, products }) => (
          <Section key={name} title={t(`group.${name}`)}>
            <CardList>
              {products.map(product => (
                <RecallProductRow key={product.id} product={product} />
              ))}
            </CardList>
          </Section>
        ))}
        {!canReceiveRecalls && (
          <LockedFeature reason="recalls" illustration={<RecallsIllustration />} />
        )}
        {canReceiveRecalls && groups.length === 0 && (
          <EmptyState
            illustration={<RecallsIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        <RecallCoverageSection />
      </ScrollBody>
    </Screen>
  );
}
