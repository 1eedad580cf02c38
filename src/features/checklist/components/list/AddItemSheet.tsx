import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField, TextField, useFormField } from '@/shared/ui';

import { useAddItemForm } from '../../hooks/useAddItemForm';
import { useCategoryChoices, usePhaseChoices } from '../../hooks/useItemChoices';
import { useOrderByExplanation } from '../../hooks/useOrderByExplanation';
import { QuantityInputs } from '../editors/QuantityInputs';

interface AddItemSheetProps {
  projectId: string;
  onClose: () => void;
}

export function AddItemSheet({ projectId, onClose }: AddItemSheetProps): ReactNode {
  const { t } = useTranslation(['checklist', 'common']);
  const { form, timing, addItem } = useAddItemForm(projectId);
  const { control } = form;
  const explainOrderBy = useOrderByExplanation();
  return (
    <FormSheet
      title={t('add.title')}
      saveLabel={t('add.submit')}
      form={form}
      isNew
      onSave={addItem}
      onClose={onClose}
    >
      <TextField
        label={t('common:name')}
        placeholder={t('add.namePlaceholder')}
        autoFocus
        {...useFormField(control, 'name')}
      />
      <QuantityInputs
        quantityField={useFormField(control, 'quantity')}
        unitField={useFormField(control, 'unit')}
      />
      <SelectField
        label={t('details.category')}
        options={useCategoryChoices()}
        {...useFormField(control, 'category')}
      />
      <SelectField
        label={t('details.phase')}
        options={usePhaseChoices(projectId)}
        hint={explainOrderBy(timing)}
        {...useFormField(control, 'phaseId')}
      />
    </FormSheet>
  );
}
