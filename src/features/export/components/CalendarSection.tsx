import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { useHomeReader } from '@/shared/sync';
import { CardList, ListRow, Section } from '@/shared/ui';

import { useCalendarExport } from '../hooks/useCalendarExport';

/** Lists the open projects that have phases. Renders nothing when there are none. */
export function CalendarSection(): ReactNode {
  const { t } = useTranslation('export', { keyPrefix: 'calendar' });
  const reader = useHomeReader();
  const shareCalendar = useCalendarExport();
  const projects = reader
    .listRows('project')
    .filter(isProjectOpen)
    .filter(({ id }) => reader.listRowsBy('phase', 'projectId', id).length > 0);
  if (projects.length === 0) return null;

  return (
    <Section title={t('title')}>
      <CardList>
        {projects.map(project => (
          <ListRow
            key={project.id}
            icon={CalendarPlus}
            tone="success"
            title={project.name}
            subtitle={t('contents')}
            onPress={() => shareCalendar(project)}
          />
        ))}
      </CardList>
    </Section>
  );
}
