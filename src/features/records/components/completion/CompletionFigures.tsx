import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useActiveHome, useHomeReader } from '@/shared/sync';

import { computeCompletionSummary } from '../../domain/completionReview';
import { joinFacts } from '../../domain/joinFacts';
import { ComparisonCard, type Comparison } from './ComparisonCard';

/** Cost against budget, and days against plan. */
export function CompletionFigures({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const format = useFormatters();
  // Without budget tools nothing can be marked as paid, so every price would read as owed.
  const canUseBudget = useActiveHome()?.capabilities.canUseBudget;
  const summary = computeCompletionSummary(useHomeReader(), project, useToday());
  const { cost, stillToPay, budget, dayCount, plannedDayCount } = summary;
  const formatDays = (count: number): string => t('common:dayCount', { count });

  const buildComparison = (
    measure: 'cost' | 'duration',
    actual: number,
    target: number,
  ): Comparison => {
    const formatValue = measure === 'cost' ? format.money : formatDays;
    const difference = formatValue(Math.abs(actual - target));
    const direction = actual > target ? 'over' : 'under';
    const outcome = actual === target ? 'equal' : direction;
    return { actual, target, label: t(`summary.${measure}.${outcome}`, { difference }) };
  };

  return (
    <>
      {(cost > 0 || budget !== null) && (
        <ComparisonCard
          label={t('summary.cost.label')}
          figure={format.money(cost)}
          comparison={budget ? buildComparison('cost', cost, budget) : null}
          caption={joinFacts([
            budget !== null && t('summary.cost.target', { amount: format.money(budget) }),
            canUseBudget &&
              stillToPay > 0 &&
              t('summary.cost.stillToPay', { amount: format.money(stillToPay) }),
          ])}
        />
      )}
      <ComparisonCard
        label={t('summary.duration.label')}
        figure={formatDays(dayCount)}
        comparison={plannedDayCount ? buildComparison('duration', dayCount, plannedDayCount) : null}
        caption={
          plannedDayCount
            ? t('summary.duration.target', { days: formatDays(plannedDayCount) })
            : undefined
        }
      />
    </>
  );
}
