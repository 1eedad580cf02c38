import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getItemIcon } from '@/features/checklist';
import { RowSyncMarker } from '@/features/sync-status';
import type { Expense, Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useHomeReader, useRow } from '@/shared/sync';
import { ListRow, type IconComponent, type Tone } from '@/shared/ui';

import { getExpenseCategory, type CostCategory } from '../../domain/categories';
import { useCategoryLabel } from '../../hooks/useCategoryLabel';
import { AmountText } from '../AmountText';

function getAppearance(
  category: CostCategory,
  item: Item | undefined,
  isRefund: boolean,
): { icon: IconComponent; tone: Tone } {
  if (isRefund) return { icon: Undo2, tone: 'success' };
  if (category === 'labor') return { icon: HardHat, tone: 'accent' };
  return { icon: item ? getItemIcon(item) : CATEGORY_ICONS[category], tone: 'neutral' };
}

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const format = useFormatters();
  const getCategoryLabel = useCategoryLabel();
  const category = getExpenseCategory(useHomeReader(), expense);
  const professional = useRow('professional', expense.professionalId);
  const item = useRow('item', expense.itemId);
  const isRefund = expense.amount < 0;
  const detail = isRefund ? t('refund.label') : (professional?.name ?? getCategoryLabel(category));

  return (
    <ListRow
      {...getAppearance(category, item, isRefund)}
      title={expense.description || t(`expense.kind.${expense.kind}`)}
      subtitle={`${format.date(expense.date)} · ${detail}`}
      trailing={
        <>
          <RowSyncMarker rowId={expense.id} />
          <AmountText amount={expense.amount} />
        </>
      }
      onPress={() => navigation.navigate('ExpenseEditor', { expenseId: expense.id })}
    />
  );
}
