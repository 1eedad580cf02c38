import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';
import type { Milliunits } from '@/shared/domain/money';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useHomeReader, useIsProjectEditable, useRowsBy } from '@/shared/sync';
import {
  Button,
  ButtonRow,
  CardList,
  MoneyField,
  Section,
  StatRow,
  useDisclosure,
  ValueSheet,
  type Stat,
} from '@/shared/ui';

import { isItemCommitted, readItemBalance } from '../../domain/balances';
import { sortExpenses } from '../../domain/expenseDraft';
import { useCanEditBudget } from '../../hooks/useCanEditBudget';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { PaidProgress } from '../PaidProgress';
import { PriceSheet } from './PriceSheet';

/** The estimate and price on every plan; payments and refunds where the plan has a budget. */
export function ItemCostSection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  const format = useFormatters();
  const commit = useCommit();
  const canEditItem = useIsProjectEditable(item.projectId);
  const canEditBudget = useCanEditBudget(item.projectId);
  const balance = readItemBalance(useHomeReader(), item);
  const expenses = sortExpenses(useRowsBy('expense', 'itemId', item.id));
  const estimateSheet = useDisclosure();
  const priceSheet = useDisclosure();
  const lastPayment = expenses.find(({ amount }) => amount > 0);
  const canPay = canEditBudget && isItemCommitted(item) && balance.remaining > 0;
  const canRefund = canEditBudget && balance.paid > 0;

  const buildStat = (label: string, amount: Milliunits | null, openSheet: () => void): Stat => {
    const onPress = canEditItem ? openSheet : undefined;
    if (amount !== null) return { label, value: format.money(amount), onPress };
    return canEditItem
      ? { label, value: t('common:add'), color: 'primary', onPress }
      : { label, value: t('common:notSet'), color: 'muted-foreground' };
  };
  const stats = [
    buildStat(t('estimate'), item.estCost || null, estimateSheet.open),
    buildStat(t('price.label'), item.actualCost, priceSheet.open),
  ];
  if (isItemCommitted(item) && (canEditBudget || expenses.length > 0)) {
    stats.push({ label: t('stillToPay'), value: format.money(balance.remaining) });
  }

  return (
    <Section title={t('cost')}>
      <CardList>
        <StatRow stats={stats} />
        {expenses.length > 0 && <PaidProgress balance={balance} />}
        {expenses.map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
      </CardList>
      {(canPay || canRefund) && (
        <ButtonRow>
          {canPay && (
            <Button
              variant="secondary"
              label={t('payment.record')}
              onPress={() =>
                navigation.navigate('ExpenseEditor', { projectId: item.projectId, itemId: item.id })
              }
            />
          )}
          {canRefund && lastPayment && (
            <Button
              variant="secondary"
              label={t('refund.add')}
              onPress={() =>
                navigation.navigate('ExpenseEditor', { refundedExpenseId: lastPayment.id })
              }
            />
          )}
        </ButtonRow>
      )}
      {estimateSheet.isOpen && (
        <ValueSheet<Milliunits | null>
          title={t('estimate')}
          message={t('price.estimateMessage')}
          initialValue={item.estCost || null}
          onSave={amount => commit([updateRow('item', item.id, { estCost: amount ?? 0 })])}
          onClose={estimateSheet.close}
          renderField={field => <MoneyField {...field} />}
        />
      )}
      {priceSheet.isOpen && <PriceSheet item={item} onClose={priceSheet.close} />}
    </Section>
  );
}
