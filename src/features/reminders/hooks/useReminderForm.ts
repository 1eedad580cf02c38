import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';

import type { ReminderValues } from '../application/buildReminderChanges';
import { MAX_INTERVAL_DAYS } from '../domain/dueDates';

type FormValues = Omit<ReminderValues, 'intervalDays'> & { intervalDays: number | null };

interface ReminderForm {
  form: UseFormReturn<FormValues, unknown, ReminderValues>;
  /** Also moves the due date, until the user picks one. */
  changeInterval: (intervalDays: number | null) => void;
  changeDueDate: (date: CalendarDate) => void;
}

/** A changed interval counts from `intervalStart`. */
export function useReminderForm(
  defaultValues: ReminderValues,
  intervalStart: CalendarDate,
): ReminderForm {
  const { t } = useTranslation('reminders', { keyPrefix: 'form' });
  const format = useFormatters();
  const wasDatePicked = useRef(false);
  const intervalError = t('intervalInvalid', { max: format.number(MAX_INTERVAL_DAYS) });
  const intervalSchema = z
    .number(intervalError)
    .min(1, intervalError)
    .max(MAX_INTERVAL_DAYS, intervalError);
  const schema = z.object({
    title: z.string().trim().min(1, t('titleRequired')),
    intervalDays: z.number().nullable().pipe(intervalSchema),
    nextDue: z.string(),
  });
  const form = useForm<FormValues, unknown, ReminderValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  return {
    form,
    changeInterval: intervalDays => {
      const shouldValidate = form.formState.isSubmitted;
      form.setValue('intervalDays', intervalDays, { shouldDirty: true, shouldValidate });
      const { data: validDays } = intervalSchema.safeParse(intervalDays);
      if (validDays && !wasDatePicked.current) {
        form.setValue('nextDue', addDays(intervalStart, validDays), { shouldDirty: true });
      }
    },
    changeDueDate: date => {
      wasDatePicked.current = true;
      form.setValue('nextDue', date, { shouldDirty: true });
    },
  };
}
