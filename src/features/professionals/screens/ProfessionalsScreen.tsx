import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature } from '@/features/plans';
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
  const canEdit = useActiveHome()?.capabilities.canUseBudget;
  const sheet = useDisclosure();
  const illustration = <ProfessionalsIllustration />;
  const groups = [
    {
      title: t('onProject'),
      members: professionals.filter(({ projectIds }) => projectIds.includes(projectId)),
    },
    {
      title: t('others'),
      members: professionals.filter(({ projectIds }) => !projectIds.includes(projectId)),
    },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        {groups.length === 0 &&
          (canEdit ? (
            <EmptyState
              illustration={illustration}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <LockedFeature reason="budget" illustration={illustration} />
          ))}
        {groups.map(({ title, members }) => (
          <Section key={title} title={title}>
            <CardList>
              {members.map(professional => (
                <ProfessionalRow key={professional.id} professional={professional} />
              ))}
            </CardList>
          </Section>
        ))}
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
