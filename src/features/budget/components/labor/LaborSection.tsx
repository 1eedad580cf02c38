import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSyncMarker } from '@/features/sync-status';
import type { LaborEntry } from '@/shared/domain/entities';
import { useHomeReader, useRow, useRowsBy } from '@/shared/sync';
import { CardList, ListRow, Section, useDisclosure } from '@/shared/ui';

import { readLaborBalance } from '../../domain/balances';
import { useCanEditBudget } from '../../hooks/useCanEditBudget';
import { AmountText } from '../AmountText';
import { LaborEntrySheet } from './LaborEntrySheet';

function LaborEntryRow({ entry }: { entry: LaborEntry }): ReactNode {
  const navigation = useNavigation();
  const { paid } = readLaborBalance(useHomeReader(), entry);
  return (
    <ListRow
      icon={HardHat}
      tone="accent"
      title={entry.name}
      subtitle={useRow('professional', entry.professionalId)?.name}
      trailing={
        <>
          <RowSyncMarker rowId={entry.id} />
          <AmountText amount={paid} total={entry.estimate} />
        </>
      }
      onPress={() => navigation.navigate('LaborEntry', { laborEntryId: entry.id })}
    />
  );
}

export function LaborSection({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('budget');
  const entries = useRowsBy('laborEntry', 'projectId', projectId);
  const canEdit = useCanEditBudget(projectId);
  const sheet = useDisclosure();
  if (entries.length === 0 && !canEdit) return null;

  return (
    <Section title={t('labor.title')}>
      <CardList>
        {[...entries]
          .sort((first, second) => first.name.localeCompare(second.name))
          .map(entry => (
            <LaborEntryRow key={entry.id} entry={entry} />
          ))}
        {canEdit && (
          <ListRow
            icon={Plus}
            tone="info"
            title={t('labor.add')}
            titleColor="primary"
            subtitle={entries.length === 0 ? t('labor.addHint') : undefined}
            onPress={sheet.open}
          />
        )}
      </CardList>
      {sheet.isOpen && <LaborEntrySheet projectId={projectId} onClose={sheet.close} />}
    </Section>
  );
}
