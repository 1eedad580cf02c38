import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useCommit, useHomeReader } from '@/shared/sync';

import {
  buildPriceEntry,
  findFullPayment,
  type PriceEntry,
} from '../application/buildPriceChanges';
import { readItemBalance } from '../domain/balances';
import { useCanEditBudget } from './useCanEditBudget';

interface PriceForm {
  form: UseFormReturn<PriceEntry>;
  /** False on the free plan, and when the item was paid in one payment that follows its price. */
  hasPaymentChoice: boolean;
  /** What saving does to the budget, or null when it does nothing to it. */
  consequence: string | null;
  savePrice: (entry: PriceEntry) => Promise<boolean>;
}

export function usePriceForm(item: Item): PriceForm {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const reader = useHomeReader();
  const today = useToday();
  const commit = useCommit();
  const canEditBudget = useCanEditBudget(item.projectId);
  const { paid } = readItemBalance(reader, item);
  const isPaidInFull = findFullPayment(reader, item) !== undefined;
  const isFirstPrice = item.actualCost === null && paid === 0;

  const schema = z
    .object({
      price: z.number().nullable(),
      payment: z.enum(['full', 'deposit', 'later']),
      deposit: z.number().nullable(),
    })
    .refine(
      ({ price, payment, deposit }) =>
        payment !== 'deposit' ||
        (deposit !== null && deposit > 0 && paid + deposit <= (price ?? 0)),
      { path: ['deposit'], error: t('price.depositInvalid') },
    );
  const form = useForm<PriceEntry>({
    resolver: zodResolver(schema),
    defaultValues: {
      price: item.actualCost,
      payment: canEditBudget && (isFirstPrice || isPaidInFull) ? 'full' : 'later',
      deposit: null,
    },
  });

  const describeConsequence = ({ price, payment, deposit }: PriceEntry): string | null => {
    if (!canEditBudget || !price) return null;
    if (isPaidInFull) return t('price.correctsPayment');
    const unpaid = Math.max(0, price - paid);
    const amount = Math.min(unpaid, { full: unpaid, deposit: deposit ?? 0, later: 0 }[payment]);
    if (amount === 0) return t('price.leavesToPay', { remaining: format.money(unpaid) });
    return t('price.consequence', {
      spent: format.money(amount),
      remaining: format.money(unpaid - amount),
    });
  };

  return {
    form,
    hasPaymentChoice: canEditBudget && !isPaidInFull,
    consequence: describeConsequence(form.watch()),
    savePrice: entry =>
      commit(buildPriceEntry(reader, item, entry, today), { undoMessage: t('price.saved') }),
  };
}
