import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField, ValueSheet } from '@/shared/ui';

import type { DatedPhase, Schedule } from '../../domain/schedule';
import { DURATION_LIMITS, isValidDuration } from '../../domain/scheduleDates';
import { setPhaseDuration } from '../../domain/scheduleEdits';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';
import { EffectNote } from './EffectNote';

interface DurationSheetProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  onClose: () => void;
}

export function DurationSheet({ editor, phase, onClose }: DurationSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const editSchedule = (durationDays: number | null): Schedule =>
    isValidDuration(durationDays)
      ? setPhaseDuration(editor.schedule, phase.id, durationDays)
      : editor.schedule;

  return (
    <ValueSheet<number | null>
      title={phase.name}
      label={t('duration.label')}
      initialValue={phase.durationDays}
      validate={days =>
        isValidDuration(days) ? undefined : t('duration.invalid', DURATION_LIMITS)
      }
      onSave={days => editor.saveEdit(editSchedule(days))}
      onClose={onClose}
      renderField={fieldProps => (
        <>
          <NumberField {...fieldProps} decimalCount={0} suffix={t('duration.unit')} />
          <EffectNote text={editor.describeEdit(editSchedule(fieldProps.value))} />
        </>
      )}
    />
  );
}
