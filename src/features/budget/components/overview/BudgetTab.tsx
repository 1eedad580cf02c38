import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature, UpgradeBanner } from '@/features/plans';
import type { Project } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Banner, Button, EmptyState, Footer, ScrollBody, useDisclosure } from '@/shared/ui';

import { useBudgetOverview, type BudgetOverview } from '../../hooks/useBudgetOverview';
import { BudgetAlertBanner } from '../BudgetAlertBanner';
import { BudgetIllustration } from '../BudgetIllustration';
import { RecentExpensesSection } from '../expenses/RecentExpensesSection';
import { LaborSection } from '../labor/LaborSection';
import { PaymentsSection } from '../labor/PaymentsSection';
import { BudgetLimitsSheet } from './BudgetLimitsSheet';
import { BudgetSetupSection } from './BudgetSetupSection';
import { BudgetSummary } from './BudgetSummary';
import { CategorySection } from './CategorySection';
import { MarkPaidOffer } from './MarkPaidOffer';
import { SpreadOffer } from './SpreadOffer';

interface BudgetSectionsProps {
  project: Project;
  overview: BudgetOverview;
  onEditLimits: () => void;
}

function BudgetSections({ project, overview, onEditLimits }: BudgetSectionsProps): ReactNode {
  const { t } = useTranslation('budget');
  const canEdit = overview.state === 'editable';
  // With no expense yet, as after an upgrade, the offer leads; later it sits with the expenses.
  const hasExpenses = overview.expenses.length > 0;
  const markPaidOffer = <MarkPaidOffer items={overview.unpaidPricedItems} />;
  return (
    <>
      {!canEdit && (
        <UpgradeBanner
          reason="budget"
          title={t('readOnly.title')}
          message={t('readOnly.message')}
        />
      )}
      <BudgetAlertBanner project={project} />
      <BudgetSummary project={project} costs={overview.costs} />
      {canEdit && project.budgetTotal === 0 && (
        <Banner
          tone="info"
          icon={Wallet}
          title={t('empty.action')}
          message={t('limits.totalHint')}
          onPress={onEditLimits}
        />
      )}
      <SpreadOffer projectId={project.id} shares={overview.spreadShares} />
      {!hasExpenses && markPaidOffer}
      <CategorySection projectId={project.id} categories={overview.costs.categories} />
      <PaymentsSection payments={overview.upcomingPayments} />
      <RecentExpensesSection projectId={project.id} expenses={overview.expenses} />
      {hasExpenses && markPaidOffer}
      <LaborSection projectId={project.id} />
      <BudgetSetupSection project={project} onEditLimits={canEdit ? onEditLimits : undefined} />
    </>
  );
}

function ProjectBudget({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const overview = useBudgetOverview(project);
  const limitsSheet = useDisclosure();
  const { state } = overview;

  return (
    <>
      <ScrollBody>
        {state === 'locked' && (
          <LockedFeature reason="budget" illustration={<BudgetIllustration />} />
        )}
        {state === 'empty' && (
          <EmptyState
            illustration={<BudgetIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ icon: Wallet, label: t('empty.action'), onPress: limitsSheet.open }}
          />
        )}
        {(state === 'editable' || state === 'readOnly') && (
          <BudgetSections project={project} overview={overview} onEditLimits={limitsSheet.open} />
        )}
      </ScrollBody>
      {(state === 'editable' || state === 'empty') && (
        <Footer>
          <Button
            icon={Plus}
            variant={state === 'empty' ? 'secondary' : 'primary'}
            label={t('expense.add')}
            onPress={() => navigation.navigate('ExpenseEditor', { projectId: project.id })}
          />
        </Footer>
      )}
      {limitsSheet.isOpen && <BudgetLimitsSheet project={project} onClose={limitsSheet.close} />}
    </>
  );
}

export function BudgetTab({ projectId }: { projectId: string }): ReactNode {
  const project = useRow('project', projectId);
  return project ? <ProjectBudget project={project} /> : null;
}
