import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { ProgressBar, Text } from '@/shared/ui';

import { useProjectCosts } from '../hooks/useProjectCosts';

/** Spending against the total, with the forecast behind it. Renders nothing without a budget. */
export function ProjectBudgetBar({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const { spent, forecast } = useProjectCosts(project.id);
  const total = project.budgetTotal;
  if (total === 0) return null;

  const isOver = spent > total;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondaryStrong" color={isOver ? 'destructive' : 'foreground'}>
          {t('bar.spent', { amount: format.money(spent) })}
        </Text>
        <Text variant="secondary">{t('summary.ofTotal', { amount: format.money(total) })}</Text>
      </View>
      <ProgressBar
        label={t('summary.headingFor', { amount: format.money(forecast) })}
        value={spent / total}
        projectedValue={forecast / total}
        color={isOver ? 'destructive' : 'primary'}
      />
    </View>
  );
}
