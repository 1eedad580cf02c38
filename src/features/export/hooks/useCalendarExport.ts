import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/shared/domain/entities';
import { useServices, useToday } from '@/shared/ports';
import { useHomeReader, useRow, useRowsBy } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

import { serializeCalendar } from '../domain/icalendar';
import { listProjectEvents } from '../domain/projectEvents';
import { useExportOutput } from './useExportOutput';

export function useCalendarExport(): (project: Project) => Promise<void> {
  const { t } = useTranslation('export');
  const { clock } = useServices();
  const reader = useHomeReader();
  const today = useToday();
  const { shareText } = useExportOutput();

  return project =>
    shareText({ path: 'project.ics', name: `${project.name}.ics`, mime: 'text/calendar' }, () =>
      serializeCalendar(project.name, listProjectEvents(reader, project, today, t), clock.now()),
    );
}

/** The Project screen's menu action. Empty for a project without phases, which has no dates. */
export function useCalendarExportActions(projectId: string): MenuAction[] {
  const { t } = useTranslation('export');
  const project = useRow('project', projectId);
  const phases = useRowsBy('phase', 'projectId', projectId);
  const shareCalendar = useCalendarExport();
  if (!project || phases.length === 0) return [];
  return [
    {
      label: t('calendar.action'),
      description: t('calendar.contents'),
      icon: CalendarPlus,
      onPress: () => shareCalendar(project),
    },
  ];
}
