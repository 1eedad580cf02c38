import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSortedRooms } from '@/features/rooms';
import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useRowsBy } from '@/shared/sync';
import { FormSheet, useFormField } from '@/shared/ui';

import { buildProjectRoomsChange } from '../application/buildProjectRoomsChange';
import { createRoomsSchema, type ProjectFormValues } from '../domain/projectFormSchema';
import { RoomSelectionField } from './RoomSelectionField';

interface ProjectRoomsSheetProps {
  project: Project;
  onClose: () => void;
}

export function ProjectRoomsSheet({ project, onClose }: ProjectRoomsSheetProps): ReactNode {
  const { t } = useTranslation('projects');
  const { units } = useFormatters();
  const commit = useCommit();
  const items = useRowsBy('item', 'projectId', project.id);
  const storedRooms = useSortedRooms();
  const form = useForm<Pick<ProjectFormValues, 'rooms'>>({
    resolver: zodResolver(z.object({ rooms: createRoomsSchema(t) })),
    defaultValues: { rooms: storedRooms.filter(room => project.roomIds.includes(room.id)) },
  });
  return (
    <FormSheet
      title={t('rooms.title')}
      message={t('rooms.editMessage')}
      form={form}
      onSave={({ rooms }) =>
        commit(buildProjectRoomsChange(project, items, rooms, units), {
          undoMessage: t('rooms.saved'),
        })
      }
      onClose={onClose}
    >
      <RoomSelectionField label={t('rooms.title')} {...useFormField(form.control, 'rooms')} />
    </FormSheet>
  );
}
