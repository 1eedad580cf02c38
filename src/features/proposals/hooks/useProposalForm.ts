import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  findPhase,
  getEarliestPhaseStart,
  MAX_DURATION_DAYS,
  type DatedPhase,
  type Schedule,
} from '@/features/schedule';
import { addDays, countDaysBetween, type CalendarDate } from '@/shared/domain/calendarDate';
import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useIsOnline } from '@/shared/sync';
import { showToast, useDiscardGuard } from '@/shared/ui';

import { applyProposal, findProposalProblem, type ProposedDates } from '../domain/proposals';

type ProposalValues = ProposedDates & { reason: string };

interface ProposalForm {
  control: Control<ProposalValues>;
  earliestStart: CalendarDate | null;
  /** Null while the dates are unchanged or do not fit. */
  proposedSchedule: Schedule | null;
  isSubmitting: boolean;
  selectPhase: (phaseId: string) => void;
  /** Moves the end too, so that the length stays. */
  selectStart: (newStart: CalendarDate) => void;
  submit: () => void;
}

function getCurrentDates({ id, startDate, endDate }: DatedPhase): ProposedDates {
  return { phaseId: id, newStart: startDate, newEnd: endDate };
}

export function useProposalForm(
  projectId: string,
  schedule: Schedule,
  initialPhase: DatedPhase,
): ProposalForm {
  const { t } = useTranslation('proposals');
  const format = useFormatters();
  const navigation = useNavigation();
  const commit = useCommit();
  const isOnline = useIsOnline();

  const schema = z
    .object({
      phaseId: z.string(),
      newStart: z.string(),
      newEnd: z.string(),
      reason: z.string().trim().min(1, t('form.reasonRequired')),
    })
    .superRefine((dates, context) => {
      const problem = findProposalProblem(schedule, dates);
      if (!problem) return;
      const date = format.date(getEarliestPhaseStart(schedule, dates.phaseId) ?? dates.newStart);
      context.addIssue({
        code: 'custom',
        path: [problem === 'startsTooEarly' ? 'newStart' : 'newEnd'],
        message: t(`form.problems.${problem}`, { date, dayCount: MAX_DURATION_DAYS }),
      });
    });
  const { control, formState, handleSubmit, setValue, trigger, watch } = useForm<ProposalValues>({
    resolver: zodResolver(schema),
    defaultValues: { ...getCurrentDates(initialPhase), reason: '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const values = watch();
  const { isSubmitted, isSubmitting } = formState;

  const setDates = (dates: ProposedDates): void => {
    for (const name of ['phaseId', 'newStart', 'newEnd'] as const) {
      setValue(name, dates[name], { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
  };

  const saveProposal = async (fields: ProposalValues): Promise<void> => {
    if (await commit([createRow('dateProposal', createId(), { projectId, ...fields })])) {
      showToast({ message: t(isOnline ? 'form.sent' : 'form.queued') });
      markSaved();
      navigation.goBack();
    }
  };

  return {
    control,
    earliestStart: getEarliestPhaseStart(schedule, values.phaseId),
    proposedSchedule: findProposalProblem(schedule, values)
      ? null
      : applyProposal(schedule, values),
    isSubmitting,
    selectPhase: phaseId => setDates(getCurrentDates(findPhase(schedule, phaseId) ?? initialPhase)),
    selectStart: newStart => {
      const newEnd = addDays(values.newEnd, countDaysBetween(values.newStart, newStart));
      setDates({ phaseId: values.phaseId, newStart, newEnd });
    },
    submit: handleSubmit(saveProposal),
  };
}
