import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemPickerSheet, useCategoryChoices } from '@/features/checklist';
import { ProfessionalField } from '@/features/professionals';
import { useRow, useRowsBy } from '@/shared/sync';
import { IconButton, PickerField, SelectField, useDisclosure, useFormField } from '@/shared/ui';

import { toItemCategory } from '../../domain/categories';
import type { ExpenseFormState } from '../../hooks/useExpenseForm';

/** The item that a purchase pays for or, without one, its category. */
export function PurchaseFields({ form }: { form: ExpenseFormState }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const { projectId, itemId } = useWatch({ control: form.control, name: 'details' });
  const items = useRowsBy('item', 'projectId', projectId);
  const item = useRow('item', itemId);
  const categoryChoices = useCategoryChoices();
  const categoryField = useFormField(form.control, 'details.category');
  const picker = useDisclosure();

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PickerField
            label={t('expense.item')}
            value={item?.name ?? t('common:none')}
            onPress={picker.open}
          />
        </View>
        {item && (
          <IconButton
            isFilled
            icon={X}
            label={t('expense.unlinkItem')}
            onPress={() => form.selectItem(null)}
          />
        )}
      </View>
      {!item && (
        <SelectField<string>
          label={t('expense.category')}
          options={categoryChoices}
          value={toItemCategory(categoryField.value)}
          onChange={categoryField.onChange}
        />
      )}
      {picker.isOpen && (
        <ItemPickerSheet
          title={t('expense.item')}
          items={items}
          selectedIds={item ? [item.id] : []}
          onSelect={form.selectItem}
          onClose={picker.close}
        />
      )}
    </>
  );
}

/** The labor entry that a payment counts against, and who received it. */
export function LaborFields({ form }: { form: ExpenseFormState }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const { projectId, laborEntryId } = useWatch({ control: form.control, name: 'details' });
  const entries = useRowsBy('laborEntry', 'projectId', projectId);
  const professionalField = useFormField(form.control, 'details.professionalId');
  const entryChoices = entries.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {entries.length > 0 && (
        <SelectField<string | null>
          label={t('expense.laborEntry')}
          hint={laborEntryId ? undefined : t('expense.laborEntryHint')}
          options={[...entryChoices, { value: null, label: t('common:none') }]}
          value={laborEntryId}
          onChange={form.selectLaborEntry}
        />
      )}
      <ProfessionalField projectId={projectId} {...professionalField} />
    </>
  );
}
