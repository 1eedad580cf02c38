import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { clamp } from '@/shared/domain/decimal';
import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge, Card, StatRow, Text, useTextMinWidth, type Tone } from '@/shared/ui';

import type { ProjectCosts } from '../../domain/projectCosts';
import { computeContingency, listExceededThresholds } from '../../domain/thresholds';
import { SpendingChart } from './SpendingChart';

const THRESHOLD_TONES = { total: 'warning', contingency: 'destructive' } as const;
/** The gutters, padding and chart that share a line with the amount spent. */
const RESERVED_WIDTH = 210;
/** The width of a digit in each text variant. */
const DIGIT_WIDTHS = { figure: 22, title: 15.5 };
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 10;

interface BudgetSummaryProps {
  project: Project;
  costs: ProjectCosts;
}

export function BudgetSummary({ project, costs }: BudgetSummaryProps): ReactNode {
  const { t } = useTranslation('budget');
  const { money, currency } = useFormatters();
  const { budgetTotal } = project;
  const exceeded = listExceededThresholds(project, currency, costs.forecast).pop();
  const withinBudgetTone: Tone = budgetTotal > 0 ? 'success' : 'neutral';
  const forecastKey = project.completedAt ? 'summary.finalCost' : 'summary.headingFor';
  const spentText = money(costs.spent);
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const variant = spentText.length * DIGIT_WIDTHS.figure <= availableWidth ? 'figure' : 'title';
  // An amount that does not fit beside the chart moves below it, instead of breaking in two.
  const textMinWidth = useTextMinWidth(
    clamp(spentText.length, MIN_DIGIT_COUNT, MAX_DIGIT_COUNT) * DIGIT_WIDTHS.title,
  );

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3 p-4">
        <SpendingChart costs={costs} total={budgetTotal || costs.forecast} />
        <View className="flex-1 items-start" style={textMinWidth}>
          <Text
            variant={variant}
            color={budgetTotal > 0 && costs.spent > budgetTotal ? 'destructive' : 'foreground'}
            className="max-w-full"
          >
            {spentText}
          </Text>
          <Text variant="secondary" className="pb-2">
            {budgetTotal > 0
              ? t('summary.ofTotal', { amount: money(budgetTotal) })
              : t('summary.noBudget')}
          </Text>
          {costs.forecast !== 0 && (
            <Badge
              tone={exceeded ? THRESHOLD_TONES[exceeded.kind] : withinBudgetTone}
              label={t(forecastKey, { amount: money(costs.forecast) })}
            />
          )}
          {exceeded && (
            <Text variant="label" color={THRESHOLD_TONES[exceeded.kind]} className="pt-1.5">
              {t(`summary.excess.${exceeded.kind}`, {
                amount: money(costs.forecast - exceeded.amount),
              })}
            </Text>
          )}
        </View>
      </View>
      <StatRow
        stats={[
          { label: t('stillToPay'), value: money(costs.stillToPay) },
          { label: t('notOrdered'), value: money(costs.notOrdered) },
          { label: t('contingency'), value: money(computeContingency(project, currency)) },
        ]}
      />
    </Card>
  );
}
