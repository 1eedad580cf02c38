import { StackActions, useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradeBanner } from '@/features/plans';
import { useActiveHome } from '@/shared/sync';
import { Button, ButtonRow, Footer, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { useExpenseForm } from '../../hooks/useExpenseForm';
import type { ExpenseSubject } from '../../hooks/useExpenseSubject';
import { ExpenseDetails } from './ExpenseDetails';
import { ExpenseFields } from './ExpenseFields';

export function ExpenseEditor({ subject }: { subject: ExpenseSubject }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  const canDelete = useActiveHome()?.capabilities.canEdit;
  const form = useExpenseForm(subject);
  const { expense, isRefund } = subject;
  const kind = isRefund ? 'refund' : 'expense';

  const openRefund = (refundedExpenseId: string): void =>
    navigation.dispatch(StackActions.replace('ExpenseEditor', { refundedExpenseId }));

  return (
    <Screen>
      <StackHeader title={t(expense ? `${kind}.label` : `${kind}.new`)} />
      <ScrollBody>
        {form.canEdit ? (
          <ExpenseFields subject={subject} form={form} />
        ) : (
          <>
            <UpgradeBanner
              reason="budget"
              title={t('readOnly.title')}
              message={t('readOnly.message')}
            />
            <ExpenseDetails draft={subject.draft} />
          </>
        )}
        {expense && canDelete && (
          <ButtonRow>
            {form.canEdit && !isRefund && (
              <Button
                variant="secondary"
                icon={Undo2}
                label={t('refund.label')}
                accessibilityLabel={t('refund.add')}
                onPress={() => openRefund(expense.id)}
              />
            )}
            <Button
              variant="destructive"
              label={t('common:delete')}
              onPress={() => form.deleteExpense(expense)}
            />
          </ButtonRow>
        )}
      </ScrollBody>
      {form.canEdit && (
        <Footer>
          <Button label={t(`${kind}.save`)} isBusy={form.isSubmitting} onPress={form.submit} />
        </Footer>
      )}
    </Screen>
  );
}
