import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, useFormField } from '@/shared/ui';

import {
  createQuantitySchema,
  type QuantityFields,
  type QuantityValues,
} from '../../domain/itemFormSchemas';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { QuantityInputs } from './QuantityInputs';

interface QuantitySheetProps {
  editor: ItemEditor;
  onClose: () => void;
}

export function QuantitySheet({
  editor: { item, updateItem },
  onClose,
}: QuantitySheetProps): ReactNode {
  const { t } = useTranslation('checklist');
  const form = useForm<QuantityValues, unknown, QuantityFields>({
    resolver: zodResolver(createQuantitySchema(t)),
    defaultValues: { quantity: item.quantity || null, unit: item.unit },
  });
  const isCalculated = item.calcKind !== 'none' && !item.isQuantityManual;
  return (
    <FormSheet
      title={t('details.quantity')}
      message={isCalculated ? t('details.calculatedQuantity') : undefined}
      form={form}
      onSave={values => updateItem({ ...values, isQuantityManual: true })}
      onClose={onClose}
    >
      <QuantityInputs
        quantityField={useFormField(form.control, 'quantity')}
        unitField={useFormField(form.control, 'unit')}
      />
    </FormSheet>
  );
}
