import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge, ProgressBar, Text, type ColorName } from '@/shared/ui';

import type { CategoryCosts } from '../../domain/projectCosts';
import { AmountText } from '../AmountText';

interface CategoryBarProps {
  label: string;
  costs: CategoryCosts;
  color?: ColorName;
}

export function CategoryBar({ label, costs, color }: CategoryBarProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const { spent, estimate } = costs;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
          <Text variant="secondaryStrong">{label}</Text>
          {estimate > 0 && spent > estimate && (
            <Badge
              tone="destructive"
              label={t('category.over', { amount: format.money(spent - estimate) })}
            />
          )}
        </View>
        <AmountText amount={spent} total={estimate} />
      </View>
      <ProgressBar label={label} value={spent / Math.max(estimate, spent, 1)} color={color} />
    </View>
  );
}
