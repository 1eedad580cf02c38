import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { TEMPLATE_APPEARANCES } from '@/features/templates';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRows } from '@/shared/sync';
import { Badge, CardList, ListRow, Section, useDisclosure } from '@/shared/ui';

import { PROJECT_STATUS_TONES } from './projectAppearance';

/** Lists completed and archived projects on request. Renders nothing when there are none. */
export function PastProjectsSection(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const format = useFormatters();
  const list = useDisclosure();
  const projects = useRows('project')
    .filter(project => !isProjectOpen(project))
    .sort((first, second) => (first.startDate < second.startDate ? 1 : -1));
  if (projects.length === 0) {
    return null;
  }

  const action = list.isOpen
    ? { label: t('past.hide'), accessibilityLabel: t('past.hideLabel'), onPress: list.close }
    : {
        label: t('past.show', { count: projects.length }),
        accessibilityLabel: t('past.showLabel'),
        onPress: list.open,
      };
  return (
    <Section title={t('past.title')} action={action}>
      {list.isOpen && (
        <CardList>
          {projects.map(({ id, name, templateKey, startDate, status }) => (
            <ListRow
              key={id}
              {...TEMPLATE_APPEARANCES[templateKey]}
              title={name}
              subtitle={format.month(startDate)}
              trailing={<Badge label={t(`status.${status}`)} tone={PROJECT_STATUS_TONES[status]} />}
              onPress={() => navigation.navigate('Project', { projectId: id })}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
