import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfessionalRow, ProfessionalSheet } from '@/features/professionals';
import { useHomeReader } from '@/shared/sync';
import { CardList, ListRow, Section, useDisclosure } from '@/shared/ui';

import { listProjectProfessionals } from '../../domain/recordSources';

/** Lists the professionals that completion copies into Records, and asks for missing ones. */
export function CompletionProfessionals({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation(['records', 'professionals']);
  const navigation = useNavigation();
  const reader = useHomeReader();
  const sheet = useDisclosure();
  const involved = listProjectProfessionals(reader, projectId);
  const hasOthers = reader.listRows('professional').length > involved.length;
  const othersAction = {
    label: t('professionals:others'),
    onPress: () => navigation.navigate('Professionals', { projectId }),
  };

  return (
    <Section title={t('section.professionals')} action={hasOthers ? othersAction : undefined}>
      <CardList>
        {involved.map(({ professional }) => (
          <ProfessionalRow key={professional.id} professional={professional} />
        ))}
        <ListRow
          icon={Plus}
          tone="info"
          title={t('professionals:add')}
          titleColor="primary"
          onPress={sheet.open}
        />
      </CardList>
      {sheet.isOpen && <ProfessionalSheet projectId={projectId} onClose={sheet.close} />}
    </Section>
  );
}
