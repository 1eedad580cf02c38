import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRows } from '@/shared/sync';
import { CardList, Section, ValueRow } from '@/shared/ui';

interface BudgetSetupSectionProps {
  project: Project;
  /** Omitted when the budget is read-only. */
  onEditLimits?: () => void;
}

export function BudgetSetupSection({ project, onEditLimits }: BudgetSetupSectionProps): ReactNode {
  const { t } = useTranslation(['budget', 'professionals']);
  const navigation = useNavigation();
  const format = useFormatters();
  const team = useRows('professional').filter(({ projectIds }) => projectIds.includes(project.id));
  return (
    <Section title={t('limits.section')}>
      <CardList>
        <ValueRow
          label={t('limits.total')}
          value={project.budgetTotal > 0 ? format.money(project.budgetTotal) : null}
          onPress={onEditLimits}
        />
        <ValueRow
          label={t('contingency')}
          value={t('percent', { percent: project.contingencyPct })}
          onPress={onEditLimits}
        />
        <ValueRow
          label={t('professionals:title')}
          value={team.length > 0 ? format.number(team.length) : null}
          onPress={() => navigation.navigate('Professionals', { projectId: project.id })}
        />
      </CardList>
    </Section>
  );
}
