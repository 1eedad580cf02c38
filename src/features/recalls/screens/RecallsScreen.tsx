import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature } from '@/features/plans';
import { EmptyState, GroupedList, Screen, StackHeader } from '@/shared/ui';

import { RecallCoverageSection } from '../components/RecallCoverageSection';
import { RecallProductRow } from '../components/RecallProductRow';
import { RecallsIllustration } from '../components/RecallsIllustration';
import { useRecallOverview } from '../hooks/useRecallOverview';

export function RecallsScreen(): ReactNode {
  const { t } = useTranslation('recalls');
  const { canReceiveRecalls, entries } = useRecallOverview();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <GroupedList
        entries={entries}
        getKey={entry => entry.product.id}
        getGroupTitle={entry => t(`group.${entry.groupName}`)}
        renderEntry={entry => <RecallProductRow product={entry.product} />}
        footer={
          <>
            {!canReceiveRecalls && (
              <LockedFeature reason="recalls" illustration={<RecallsIllustration />} />
            )}
            {canReceiveRecalls && entries.length === 0 && (
              <EmptyState
                illustration={<RecallsIllustration />}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
            <RecallCoverageSection />
          </>
        }
      />
    </Screen>
  );
}
