import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import Ruler from 'lucide-react-native/icons/ruler';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';

import { getItemIcon } from '@/features/checklist';
import { summarizeNote } from '@/features/notes';
import { getEntryAppearance, getEntryTitle } from '@/features/records';
import { getDueDate } from '@/features/reminders';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRow } from '@/shared/sync';
import type { IconComponent } from '@/shared/ui';

import type { SearchEntity } from '../domain/searchFields';
import type { SearchResult } from '../domain/searchIndex';

/** A professional has no screen of their own, so their row is `ProfessionalRow`. */
export type ScreenResult = SearchResult<Exclude<SearchEntity, 'professional'>>;

interface ResultAppearance {
  icon: IconComponent;
  swatch?: string | null;
  title: string;
  details: (string | null | undefined)[];
  open: () => void;
}

export function useResultAppearance({ entity, row }: ScreenResult): ResultAppearance {
  const { t } = useTranslation(['search', 'checklist', 'files']);
  const { navigate } = useNavigation();
  const format = useFormatters();
  const projectName = useRow('project', 'projectId' in row ? row.projectId : null)?.name;
  const roomName = useRow('room', 'roomId' in row ? row.roomId : null)?.name;

  switch (entity) {
    case 'project':
      return {
        icon: Hammer,
        title: row.name,
        details: [format.month(row.startDate)],
        open: () => navigate('Project', { projectId: row.id }),
      };
    case 'room':
      return {
        icon: Ruler,
        title: row.name,
        details: [],
        open: () => navigate('RoomDetail', { roomId: row.id }),
      };
    case 'recordEntry':
      return {
        icon: getEntryAppearance(row).icon,
        swatch: row.paintSwatch,
        title: getEntryTitle(row),
        details: [row.trade, roomName ?? projectName, row.paintSurface],
        open: () => navigate('RecordEntry', { entryId: row.id }),
      };
    case 'item':
      return {
        icon: getItemIcon(row),
        swatch: row.paintSwatch,
        title: row.name,
        details: [projectName, t(`checklist:status.${row.status}`)],
        open: () => navigate('ItemDetail', { itemId: row.id }),
      };
    case 'fileDoc':
      return {
        icon: FileText,
        title: row.name,
        details: [t(`files:kind.${row.kind}`), projectName],
        open: () => navigate('FilePreview', { fileId: row.id }),
      };
    case 'note':
      return {
        icon: StickyNote,
        title: summarizeNote(row.body).title,
        details: [projectName],
        open: () => navigate('NoteEditor', { projectId: row.projectId, noteId: row.id }),
      };
    case 'task':
      return {
        icon: row.done ? SquareCheck : Square,
        title: row.title,
        details: [projectName, row.done ? t('done') : null],
        open: () => navigate('Project', { projectId: row.projectId, tab: 'todos' }),
      };
    case 'reminder':
      return {
        icon: Bell,
        title: row.title,
        details: [t('due', { date: format.relativeDay(getDueDate(row)) })],
        open: () => navigate('ReminderDetail', { reminderId: row.id }),
      };
  }
}
