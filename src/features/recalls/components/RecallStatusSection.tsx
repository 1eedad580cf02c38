import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeBanner } from '@/features/plans';
import { CardList, ListRow, Section } from '@/shared/ui';

import { canBeRecalled, type Product } from '../domain/recallState';
import { useRecallDecisions } from '../hooks/useRecallDecisions';
import { useRecallState } from '../hooks/useRecallState';
import { RECALL_APPEARANCES } from './recallAppearance';
import { RecallCoverageNote } from './RecallCoverageNote';

/** The result of the check when there is no open match, which `RecallAlert` shows instead. */
export function RecallStatusSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('recalls');
  const state = useRecallState(product);
  const decisions = useRecallDecisions(product);
  if (!canBeRecalled(product) || state === 'possible' || state === 'confirmed') return null;

  if (state === 'locked') {
    return (
      <Section title={t('title')}>
        <UpgradeBanner reason="recalls" />
      </Section>
    );
  }
  const reviewAction =
    state === 'dismissed' && decisions
      ? { label: t('decision.reset'), onPress: decisions.resetRecall }
      : undefined;
  return (
    <Section title={t('title')} action={reviewAction}>
      <CardList>
        <ListRow
          {...RECALL_APPEARANCES[state]}
          title={t(`state.${state}.title`)}
          subtitle={t(`state.${state}.message`)}
        />
      </CardList>
      <RecallCoverageNote />
    </Section>
  );
}
