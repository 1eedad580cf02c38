import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyOffer } from '@/features/auth';
import { CardList, EmptyState, ListRow, Section } from '@/shared/ui';

import { useShortcuts } from '../hooks/useShortcuts';
import { KitchenIllustration } from './KitchenIllustration';

export function NoProjectState({ hasPastProjects }: { hasPastProjects: boolean }): ReactNode {
  const { t } = useTranslation('dashboard');
  const { newProject, measureRoom, saveIdea } = useShortcuts();
  return (
    <>
      <EmptyState
        illustration={<KitchenIllustration />}
        title={t(hasPastProjects ? 'firstProject.nextTitle' : 'firstProject.title')}
        message={t('firstProject.message')}
        action={{ label: newProject.label, icon: Plus, onPress: newProject.onPress }}
      />
      <PasskeyOffer />
      <Section title={t('startSmall')}>
        <CardList>
          {[measureRoom, saveIdea].map(({ label, description, ...row }) => (
            <ListRow key={label} title={label} subtitle={description} {...row} />
          ))}
        </CardList>
      </Section>
    </>
  );
}
