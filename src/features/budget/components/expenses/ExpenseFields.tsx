import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '@/features/files';
import { useFormatters } from '@/shared/i18n/useFormatters';
import {
  CardList,
  DateField,
  MoneyField,
  SegmentedControl,
  TextField,
  useFormField,
} from '@/shared/ui';

import { EXPENSE_KINDS, isLaborKind } from '../../domain/categories';
import type { ExpenseFormState } from '../../hooks/useExpenseForm';
import type { ExpenseSubject } from '../../hooks/useExpenseSubject';
import { LaborFields, PurchaseFields } from './ExpenseLinkFields';

interface ExpenseFieldsProps {
  subject: ExpenseSubject;
  form: ExpenseFormState;
}

/** A refund keeps the kind and links of the expense that it refunds. */
export function ExpenseFields({ subject, form }: ExpenseFieldsProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const { control } = form;
  const { draft, expense, isRefund, maxAmount } = subject;
  const kindField = useFormField(control, 'details.kind');
  const receiptField = useFormField(control, 'details.receiptFileId');
  const itemId = useWatch({ control, name: 'details.itemId' });
  const isLinked = draft.itemId !== null || draft.laborEntryId !== null;
  const refundHint = [
    maxAmount !== undefined && t('refund.paid', { amount: format.money(maxAmount) }),
    t(isLinked ? 'refund.linkedHint' : 'refund.hint'),
  ]
    .filter(Boolean)
    .join(' ');
  const LinkFields = isLaborKind(kindField.value) ? LaborFields : PurchaseFields;

  return (
    <>
      {!isRefund && (
        <SegmentedControl
          label={t('expense.kindLabel')}
          options={EXPENSE_KINDS.map(kind => ({ value: kind, label: t(`expense.kind.${kind}`) }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      <MoneyField
        label={t('amount')}
        autoFocus={!expense}
        hint={isRefund ? refundHint : undefined}
        {...useFormField(control, 'amount')}
      />
      <TextField
        label={t('expense.description')}
        {...useFormField(control, 'details.description')}
      />
      {!isRefund && <LinkFields form={form} />}
      <DateField label={t('expense.date')} {...useFormField(control, 'details.date')} />
      <CardList>
        <ReceiptRow
          projectId={draft.projectId}
          itemId={itemId ?? undefined}
          fileId={receiptField.value}
          onChange={receiptField.onChange}
        />
      </CardList>
    </>
  );
}
