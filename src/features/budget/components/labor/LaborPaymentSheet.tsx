import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRow } from '@/shared/domain/changes';
import type { LaborEntry, LaborPayment } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';
import {
  Button,
  DateField,
  FormSheet,
  MoneyField,
  SelectField,
  TextField,
  useFormField,
} from '@/shared/ui';

import { useLaborPaymentForm } from '../../hooks/useLaborPaymentForm';

interface LaborPaymentSheetProps {
  entry: LaborEntry;
  payment?: LaborPayment;
  onClose: () => void;
}

export function LaborPaymentSheet({ entry, payment, onClose }: LaborPaymentSheetProps): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const commit = useCommit();
  const { form, dueChoices, savePayment } = useLaborPaymentForm(entry, payment);
  const phaseField = useFormField(form.control, 'duePhaseId');
  const dateField = useFormField(form.control, 'dueDate');

  const deletePayment = async ({ id, name }: LaborPayment): Promise<void> => {
    const undoMessage = t('deletedNamed', { name });
    if (await commit([deleteRow('laborPayment', id)], { undoMessage })) onClose();
  };

  return (
    <FormSheet
      title={t(payment ? 'payment.edit' : 'payment.add')}
      form={form}
      isNew={!payment}
      onSave={savePayment}
      onClose={onClose}
    >
      <TextField
        label={t('common:name')}
        placeholder={t('payment.namePlaceholder')}
        autoFocus={!payment}
        {...useFormField(form.control, 'name')}
      />
      <MoneyField label={t('amount')} {...useFormField(form.control, 'amount')} />
      <SelectField
        label={t('payment.dueLabel')}
        options={dueChoices}
        hint={dueChoices.find(({ value }) => value === phaseField.value)?.description}
        {...phaseField}
      />
      {phaseField.value === null && <DateField label={t('payment.dueDate')} {...dateField} />}
      {payment && (
        <Button
          variant="destructive"
          label={t('common:delete')}
          onPress={() => deletePayment(payment)}
        />
      )}
    </FormSheet>
  );
}
