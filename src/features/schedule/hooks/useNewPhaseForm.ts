import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '@/shared/domain/ids';

import type { Schedule } from '../domain/schedule';
import { DURATION_LIMITS, isValidDuration } from '../domain/scheduleDates';
import { insertPhase } from '../domain/scheduleEdits';
import type { ScheduleEditor } from './useScheduleEditor';

const DEFAULT_DURATION_DAYS = 3;

interface NewPhaseValues {
  name: string;
  durationDays: number | null;
  index: number;
}

interface NewPhaseForm {
  control: Control<NewPhaseValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  effectText: string;
  submit: () => void;
}

export function useNewPhaseForm(editor: ScheduleEditor, onSaved: () => void): NewPhaseForm {
  const { t } = useTranslation(['schedule', 'common']);
  const { schedule } = editor;
  const [id] = useState(createId);
  const { control, formState, handleSubmit, watch } = useForm<NewPhaseValues>({
    defaultValues: { name: '', durationDays: DEFAULT_DURATION_DAYS, index: schedule.phases.length },
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('common:nameRequired')),
        durationDays: z
          .number()
          .nullable()
          .refine((days): boolean => isValidDuration(days), t('duration.invalid', DURATION_LIMITS)),
        index: z.number(),
      }),
    ),
  });

  const addPhase = ({ name, durationDays, index }: NewPhaseValues): Schedule =>
    isValidDuration(durationDays)
      ? insertPhase(
          schedule,
          { id, name, durationDays, order: index, lagDays: 0, status: 'pending' },
          index,
        )
      : schedule;

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    effectText: editor.describeEdit(addPhase(watch())),
    submit: handleSubmit(async values => {
      const undoMessage = t('toast.added', { name: values.name });
      if (await editor.saveEdit(addPhase(values), { undoMessage })) onSaved();
    }),
  };
}
