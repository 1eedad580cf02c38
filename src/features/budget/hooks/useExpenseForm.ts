import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { deleteRow, type Change } from '@/shared/domain/changes';
import type { Expense, Item } from '@/shared/domain/entities';
import type { Milliunits } from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useHomeReader } from '@/shared/sync';
import { useDiscardGuard } from '@/shared/ui';

import { buildExpenseDeletion, buildExpenseSave } from '../application/buildExpenseChanges';
import { readItemBalance } from '../domain/balances';
import { normalizeDraft, type ExpenseDraft } from '../domain/expenseDraft';
import { useCanEditBudget } from './useCanEditBudget';
import type { ExpenseSubject } from './useExpenseSubject';

export interface ExpenseValues {
  /** Positive for a refund too. */
  amount: Milliunits | null;
  details: ExpenseDraft;
}

export interface ExpenseFormState {
  control: Control<ExpenseValues>;
  canEdit: boolean;
  isSubmitting: boolean;
  selectItem: (item: Item | null) => void;
  selectLaborEntry: (laborEntryId: string | null) => void;
  submit: () => void;
  deleteExpense: (expense: Expense) => void;
}

export function useExpenseForm(subject: ExpenseSubject): ExpenseFormState {
  const { draft, expense, isRefund, maxAmount } = subject;
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const format = useFormatters();
  const reader = useHomeReader();
  const commit = useCommit();
  const canEdit = useCanEditBudget(draft.projectId);
  const schema = z.object({
    amount: z
      .number()
      .nullable()
      .refine((amount): boolean => Boolean(amount), t('amountRequired'))
      .refine(
        amount => (amount ?? 0) <= (maxAmount ?? Infinity),
        t('refund.tooLarge', { amount: format.money(maxAmount ?? 0) }),
      ),
    details: z.custom<ExpenseDraft>(),
  });
  const { control, formState, getValues, handleSubmit, setValue } = useForm<ExpenseValues>({
    resolver: zodResolver(schema),
    defaultValues: { amount: Math.abs(draft.amount) || null, details: draft },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const commitAndClose = async (changes: Change[], undoMessage: string): Promise<void> => {
    if (await commit(changes, { undoMessage })) {
      markSaved();
      navigation.goBack();
    }
  };
  const setDetails = (fields: Partial<ExpenseDraft>): void =>
    setValue('details', { ...getValues('details'), ...fields }, { shouldDirty: true });

  const selectItem = (item: Item | null): void => {
    if (!item) return setDetails({ itemId: null });
    const description = getValues('details.description') || item.name;
    setDetails({ itemId: item.id, category: item.category, description });
    if (!getValues('amount')) setValue('amount', readItemBalance(reader, item).remaining || null);
  };

  const selectLaborEntry = (laborEntryId: string | null): void => {
    const entry = laborEntryId ? reader.getRow('laborEntry', laborEntryId) : undefined;
    const details = getValues('details');
    setDetails({
      laborEntryId,
      laborPaymentId: laborEntryId === draft.laborEntryId ? draft.laborPaymentId : null,
      professionalId: entry?.professionalId ?? details.professionalId,
      description: details.description || (entry?.name ?? ''),
    });
  };

  const saveExpense = ({ amount, details }: ExpenseValues): Promise<void> => {
    const fields = {
      ...normalizeDraft(details),
      description: details.description.trim(),
      amount: (isRefund ? -1 : 1) * (amount ?? 0),
    };
    const message = t(isRefund ? 'refund.saved' : 'expense.saved', {
      amount: format.money(amount ?? 0),
    });
    return commitAndClose(buildExpenseSave(reader, fields, expense), message);
  };

  // Without the paid plan, the server accepts the deletion but not the change of price.
  const deleteExpense = (target: Expense): Promise<void> =>
    commitAndClose(
      canEdit ? buildExpenseDeletion(reader, target) : [deleteRow('expense', target.id)],
      t(isRefund ? 'refund.deleted' : 'expense.deleted'),
    );

  return {
    control,
    canEdit,
    isSubmitting: formState.isSubmitting,
    selectItem,
    selectLaborEntry,
    submit: handleSubmit(saveExpense),
    deleteExpense,
  };
}
