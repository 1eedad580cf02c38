import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfessionalRow } from '@/features/professionals';
import type { LaborEntry } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useActiveHome, useCommit, useHomeReader, useRow, useRowsBy } from '@/shared/sync';
import {
  Button,
  CardList,
  Footer,
  MenuButton,
  MissingRowScreen,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  StatRow,
  Text,
  useDisclosure,
  type MenuAction,
} from '@/shared/ui';

import { buildLaborEntryDeletion } from '../application/buildLaborChanges';
import { ExpenseRow } from '../components/expenses/ExpenseRow';
import { LaborEntrySheet } from '../components/labor/LaborEntrySheet';
import { PaymentScheduleSection } from '../components/labor/PaymentScheduleSection';
import { PaidProgress } from '../components/PaidProgress';
import { readLaborBalance } from '../domain/balances';
import { sortExpenses } from '../domain/expenseDraft';
import { useCanEditBudget } from '../hooks/useCanEditBudget';

function LaborEntryDetails({ entry }: { entry: LaborEntry }): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  const { money } = useFormatters();
  const reader = useHomeReader();
  const commit = useCommit();
  const { id: laborEntryId, projectId, name } = entry;
  const canEdit = useCanEditBudget(projectId);
  const canDelete = useActiveHome()?.capabilities.canEdit;
  const professional = useRow('professional', entry.professionalId);
  const expenses = sortExpenses(useRowsBy('expense', 'laborEntryId', laborEntryId));
  const balance = readLaborBalance(reader, entry);
  const sheet = useDisclosure();

  const deleteEntry = (): void => {
    navigation.goBack();
    void commit(buildLaborEntryDeletion(reader, entry), {
      undoMessage: t('deletedNamed', { name }),
    });
  };
  const actions: MenuAction[] = [];
  if (canEdit) actions.push({ label: t('labor.edit'), icon: Pencil, onPress: sheet.open });
  if (canDelete) {
    actions.push({
      label: t('common:delete'),
      description: t('labor.deleteHint'),
      icon: Trash2,
      tone: 'destructive',
      onPress: deleteEntry,
    });
  }

  return (
    <Screen>
      <StackHeader>
        <MenuButton title={name} actions={actions} />
      </StackHeader>
      <ScrollBody>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <CardList>
          <StatRow
            stats={[
              {
                label: t('estimate'),
                value: money(balance.cost),
                onPress: canEdit ? sheet.open : undefined,
              },
              { label: t('payment.paid'), value: money(balance.paid) },
              { label: t('stillToPay'), value: money(balance.remaining) },
            ]}
          />
          <PaidProgress balance={balance} />
          {professional && <ProfessionalRow professional={professional} />}
        </CardList>
        <PaymentScheduleSection entry={entry} />
        {expenses.length > 0 && (
          <Section title={t('expense.title')}>
            <CardList>
              {expenses.map(expense => (
                <ExpenseRow key={expense.id} expense={expense} />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollBody>
      {canEdit && (
        <Footer>
          <Button
            label={t('payment.record')}
            onPress={() => navigation.navigate('ExpenseEditor', { projectId, laborEntryId })}
          />
        </Footer>
      )}
      {sheet.isOpen && (
        <LaborEntrySheet projectId={projectId} entry={entry} onClose={sheet.close} />
      )}
    </Screen>
  );
}

export function LaborEntryScreen({
  route,
}: StaticScreenProps<{ laborEntryId: string }>): ReactNode {
  const entry = useRow('laborEntry', route.params.laborEntryId);
  return entry ? <LaborEntryDetails entry={entry} /> : <MissingRowScreen />;
}
