import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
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
  form: UseFormReturn<NewPhaseValues>;
  effectText: string;
  savePhase: (values: NewPhaseValues) => Promise<boolean>;
}

export function useNewPhaseForm(editor: ScheduleEditor): NewPhaseForm {
  const { t } = useTranslation(['schedule', 'common']);
  const { schedule } = editor;
  const [id] = useState(createId);
  const form = useForm<NewPhaseValues>({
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
    form,
    effectText: editor.describeEdit(addPhase(form.watch())),
    savePhase: values =>
      editor.saveEdit(addPhase(values), { undoMessage: t('toast.added', { name: values.name }) }),
  };
}
