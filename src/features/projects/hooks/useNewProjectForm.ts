import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSortedRooms } from '@/features/rooms';
import { getProjectTemplate } from '@/features/templates';
import type { Project } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useActiveHome, useCommit } from '@/shared/sync';
import { useDiscardGuard } from '@/shared/ui';

import { buildProjectCreation } from '../application/buildProjectCreation';
import { createProjectFormSchema, type ProjectFormValues } from '../domain/projectFormSchema';
import { suggestRooms } from '../domain/roomSelection';
import { computeStartFeasibility, type StartFeasibility } from '../domain/startFeasibility';
import { useCanOpenProject } from './useCanOpenProject';

type TemplateKey = Project['templateKey'];

const DEFAULT_TEMPLATE_KEY = 'kitchen';

export interface NewProjectFormModel {
  control: Control<ProjectFormValues>;
  templateKey: TemplateKey;
  unlockedTemplateKeys: readonly TemplateKey[];
  feasibility: StartFeasibility;
  isSubmitting: boolean;
  selectTemplate: (templateKey: TemplateKey) => void;
  submitForm: () => Promise<void>;
}

export function useNewProjectForm(): NewProjectFormModel {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const today = useToday();
  const { units } = useFormatters();
  const commit = useCommit();
  const storedRooms = useSortedRooms();
  const canOpenProject = useCanOpenProject();
  const unlockedTemplateKeys = useActiveHome()?.capabilities.templateKeys ?? [];

  const getSuggestions = (key: TemplateKey): Pick<ProjectFormValues, 'name' | 'rooms'> => ({
    name: t(`defaults.${key}.name`),
    rooms: suggestRooms(key, storedRooms, {
      keyword: t(`defaults.${key}.roomKeyword`),
      name: t(`defaults.${key}.roomName`),
    }),
  });
  const [defaultValues] = useState<ProjectFormValues>(() => ({
    templateKey: DEFAULT_TEMPLATE_KEY,
    startDate: today,
    ...getSuggestions(DEFAULT_TEMPLATE_KEY),
  }));
  const { control, formState, handleSubmit, resetField, setValue } = useForm({
    resolver: zodResolver(createProjectFormSchema(t)),
    defaultValues,
  });
  const [templateKey, rooms, startDate] = useWatch({
    control,
    name: ['templateKey', 'rooms', 'startDate'],
  });
  const isNameEdited = Boolean(formState.dirtyFields.name);
  const areRoomsEdited = Boolean(formState.dirtyFields.rooms);
  const allowLeaving = useDiscardGuard(isNameEdited || areRoomsEdited);

  const selectTemplate = (key: TemplateKey): void => {
    if (!unlockedTemplateKeys.includes(key)) {
      navigation.navigate('Paywall', { reason: 'templates' });
      return;
    }
    const suggestions = getSuggestions(key);
    setValue('templateKey', key);
    if (!isNameEdited) {
      resetField('name', { defaultValue: suggestions.name });
    }
    if (!areRoomsEdited) {
      resetField('rooms', { defaultValue: suggestions.rooms });
    }
  };

  const submitForm = handleSubmit(async values => {
    const projectId = createId();
    if (!canOpenProject) {
      navigation.navigate('Paywall', { reason: 'projects' });
    } else if (await commit(buildProjectCreation(projectId, values, units))) {
      allowLeaving();
      navigation.dispatch(StackActions.replace('Project', { projectId }));
    }
  });

  return {
    control,
    templateKey,
    unlockedTemplateKeys,
    feasibility: computeStartFeasibility(
      getProjectTemplate(templateKey),
      rooms.length,
      startDate,
      today,
    ),
    isSubmitting: formState.isSubmitting,
    selectTemplate,
    submitForm,
  };
}
