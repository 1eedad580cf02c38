import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Project } from '@/shared/domain/entities';

import { MAX_PROJECT_ROOM_COUNT, type ProjectRoom } from './roomSelection';

export type ProjectFormValues = Pick<Project, 'templateKey' | 'name' | 'startDate'> & {
  rooms: ProjectRoom[];
};

export function createRoomsSchema(
  t: TFunction<'projects'>,
): z.ZodType<ProjectRoom[], ProjectRoom[]> {
  return z
    .array(z.custom<ProjectRoom>())
    .min(1, t('errors.noRoom'))
    .max(MAX_PROJECT_ROOM_COUNT, t('errors.tooManyRooms', { maximum: MAX_PROJECT_ROOM_COUNT }));
}

export function createProjectFormSchema(
  t: TFunction<'projects'>,
): z.ZodType<ProjectFormValues, ProjectFormValues> {
  return z.object({
    templateKey: z.custom<Project['templateKey']>(),
    name: z.string().trim().min(1, t('errors.name')),
    rooms: createRoomsSchema(t),
    startDate: z.iso.date(),
  });
}
