import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { DateField, ValueSheet } from '@/shared/ui';

import { buildDeliveryLagReset } from '../../application/buildPhaseChanges';
import type { DatedPhase } from '../../domain/schedule';
import { getEarliestPhaseStart, setPhaseStart } from '../../domain/scheduleEdits';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';
import { EffectNote } from './EffectNote';

interface StartDateSheetProps {
  editor: ScheduleEditor;
  /** Moving the first phase moves the project's start. */
  phase: DatedPhase;
  onClose: () => void;
}

export function StartDateSheet({ editor, phase, onClose }: StartDateSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const format = useFormatters();
  const earliestStart = getEarliestPhaseStart(editor.schedule, phase.id) ?? undefined;

  const saveStart = async (startDate: string): Promise<boolean> =>
    startDate === phase.startDate ||
    editor.saveEdit(setPhaseStart(editor.schedule, phase.id, startDate), {
      otherChanges: [buildDeliveryLagReset(phase.id)],
    });

  return (
    <ValueSheet
      title={earliestStart ? t('start.phaseTitle', { name: phase.name }) : t('start.projectTitle')}
      label={t('start.label')}
      initialValue={phase.startDate}
      onSave={saveStart}
      onClose={onClose}
      renderField={({ label, value, onChange }) => (
        <>
          <DateField
            label={label}
            value={value}
            onChange={onChange}
            minimumDate={earliestStart}
            hint={earliestStart && t('start.earliest', { date: format.date(earliestStart) })}
          />
          <EffectNote text={editor.describeEdit(setPhaseStart(editor.schedule, phase.id, value))} />
        </>
      )}
    />
  );
}
