import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ITEM_CATEGORIES } from '@/features/checklist';
import { readSchedule } from '@/features/schedule';
import type { InspirationPin, ItemCategory, Project } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useCommit, useHomeReader } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

import { buildItemFromPin } from '../application/buildPinChanges';

interface PinItemValues {
  name: string;
  projectId: string;
  phaseId: string | null;
  category: ItemCategory;
}

interface PinItemForm {
  form: UseFormReturn<PinItemValues>;
  phaseOptions: Choice<string | null>[];
  selectProject: (projectId: string) => void;
  saveItem: (values: PinItemValues) => Promise<boolean>;
}

export function usePinItemForm(pin: InspirationPin, defaultProject: Project): PinItemForm {
  const { t } = useTranslation(['inspiration', 'common']);
  const reader = useHomeReader();
  const commit = useCommit();
  const schema = z.object({
    name: z.string().trim().min(1, t('common:nameRequired')),
    projectId: z.string(),
    phaseId: z.string().nullable(),
    category: z.enum(ITEM_CATEGORIES),
  });
  const form = useForm<PinItemValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: pin.title ?? '',
      projectId: defaultProject.id,
      phaseId: null,
      category: 'other',
    },
  });
  const project = reader.getRow('project', form.watch('projectId')) ?? defaultProject;
  const { phases } = readSchedule(reader, project);

  return {
    form,
    phaseOptions: [
      { value: null, label: t('item.noPhase') },
      ...phases.map(phase => ({ value: phase.id, label: phase.name })),
    ],
    selectProject(projectId) {
      form.setValue('projectId', projectId, { shouldDirty: true });
      form.setValue('phaseId', null);
    },
    saveItem: values =>
      commit(buildItemFromPin(reader, pin, createId(), values), {
        undoMessage: t('item.added', { name: values.name, project: project.name }),
      }),
  };
}
