import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow } from '@/features/checklist';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useHomeReader, useRowsBy } from '@/shared/sync';
import {
  Card,
  CardSlice,
  Screen,
  SectionHeader,
  StackHeader,
  StatRow,
  useBottomInset,
} from '@/shared/ui';

import { AmountText } from '../components/AmountText';
import { RecentExpensesSection } from '../components/expenses/RecentExpensesSection';
import { LaborSection } from '../components/labor/LaborSection';
import { CategoryBar } from '../components/overview/CategoryBar';
import { readItemBalance } from '../domain/balances';
import type { CostCategory } from '../domain/categories';
import { computeForecast, getCategoryCosts, type CategoryCosts } from '../domain/projectCosts';
import { useExpenses } from '../hooks/useExpenses';
import { useCategoryLabel } from '../hooks/useCategoryLabel';
import { useProjectCosts } from '../hooks/useProjectCosts';

function ItemCostRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['budget', 'checklist']);
  const format = useFormatters();
  const { paid, cost } = readItemBalance(useHomeReader(), item);
  const estimateText = item.estCost
    ? t('category.estimated', { amount: format.money(item.estCost) })
    : t('category.noEstimate');
  return (
    <ItemRow
      item={item}
      subtitle={`${t(`checklist:status.${item.status}`)} · ${estimateText}`}
      trailing={<AmountText amount={paid} total={paid === cost ? 0 : cost} />}
    />
  );
}

function CategorySummary({ costs }: { costs: CategoryCosts }): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  return (
    <Card>
      <View className="p-3.5">
        <CategoryBar label={t('category.spent')} costs={costs} />
      </View>
      <StatRow
        stats={[
          { label: t('stillToPay'), value: format.money(costs.stillToPay) },
          { label: t('notOrdered'), value: format.money(costs.notOrdered) },
          { label: t('category.forecast'), value: format.money(computeForecast(costs)) },
        ]}
      />
    </Card>
  );
}

export function BudgetCategoryScreen({
  route,
}: StaticScreenProps<{ projectId: string; category: CostCategory }>): ReactNode {
  const { projectId, category } = route.params;
  const { t } = useTranslation('budget');
  const getCategoryLabel = useCategoryLabel();
  const costs = getCategoryCosts(useProjectCosts(projectId), category);
  const expenses = useExpenses(projectId, category);
  const items = useRowsBy('item', 'projectId', projectId)
    .filter(item => item.category === category)
    .sort((first, second) => second.estCost - first.estCost);

  const paddingBottom = useBottomInset() + 24;

  const header = (
    <View className="gap-3 px-gutter pt-3">
      <CategorySummary costs={costs} />
      {category === 'labor' && <LaborSection projectId={projectId} />}
      {items.length > 0 && <SectionHeader title={t('category.items')} />}
    </View>
  );
  const footer = (
    <View className="px-gutter pt-3" style={{ paddingBottom }}>
      <RecentExpensesSection projectId={projectId} category={category} expenses={expenses} />
    </View>
  );

  return (
    <Screen>
      <StackHeader title={getCategoryLabel(category)} />
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
            <ItemCostRow item={item} />
          </CardSlice>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </Screen>
  );
}
