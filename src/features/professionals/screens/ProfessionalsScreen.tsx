import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import {
  Button,
  CardList,
  EmptyState,
  Footer,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  useDisclosure,
} from '@/shared/ui';

import { AssignButton } from '../components/AssignButton';
import { ProfessionalRow } from '../components/ProfessionalRow';
import { ProfessionalSheet } from '../components/ProfessionalSheet';
import { ProfessionalsIllustration } from '../components/ProfessionalsIllustration';
import { useProfessionals } from '../hooks/useProfessionals';

export function ProfessionalsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('professionals');
  const { projectId } = route.params;
  const professionals = useProfessionals();
  const canEdit = useActiveHome()?.capabilities.canEdit;
  const sheet = useDisclosure();
  const assigned = professionals.filter(({ projectIds }) => projectIds.includes(projectId));
  const unassigned = professionals.filter(({ projectIds }) => !projectIds.includes(projectId));

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        {assigned.length > 0 ? (
          <Section title={t('onProject')}>
            <CardList>
              {assigned.map(professional => (
                <ProfessionalRow key={professional.id} professional={professional} />
              ))}
            </CardList>
          </Section>
        ) : (
          <EmptyState
            illustration={<ProfessionalsIllustration />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
        {unassigned.length > 0 && (
          <Section title={t('others')}>
            <CardList>
              {unassigned.map(professional => (
                <ProfessionalRow
                  key={professional.id}
                  professional={professional}
                  trailingControl={
                    canEdit ? (
                      <AssignButton professional={professional} projectId={projectId} />
                    ) : undefined
                  }
                />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollBody>
      {canEdit && (
        <Footer>
          <Button icon={Plus} label={t('add')} onPress={sheet.open} />
        </Footer>
      )}
      {sheet.isOpen && <ProfessionalSheet projectId={projectId} onClose={sheet.close} />}
    </Screen>
  );
}
