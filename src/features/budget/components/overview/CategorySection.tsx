import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card, Section } from '@/shared/ui';

import type { CategoryCosts } from '../../domain/projectCosts';
import { useCategoryLabel } from '../../hooks/useCategoryLabel';
import { CategoryBar } from './CategoryBar';
import { CHART_COLORS, getChartColor } from './chartColors';

interface CategorySectionProps {
  projectId: string;
  categories: readonly CategoryCosts[];
}

export function CategorySection({ projectId, categories }: CategorySectionProps): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const getLabel = useCategoryLabel();
  const [isExpanded, setIsExpanded] = useState(false);
  if (categories.length === 0) return null;

  const toggleAction = {
    label: isExpanded
      ? t('category.showFewer')
      : t('category.showAll', { count: categories.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('category.title')}
      action={categories.length > CHART_COLORS.length ? toggleAction : undefined}
    >
      <Card className="py-1.5">
        {categories.slice(0, isExpanded ? undefined : CHART_COLORS.length).map((costs, index) => (
          <Pressable
            key={costs.category}
            role="button"
            onPress={() =>
              navigation.navigate('BudgetCategory', { projectId, category: costs.category })
            }
            className="px-3.5 py-2.5 active:bg-muted"
          >
            <CategoryBar
              label={getLabel(costs.category)}
              costs={costs}
              color={getChartColor(index)}
            />
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}
