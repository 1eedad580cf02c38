import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { ActionSheet } from '@/shared/ui';

import type { DatedPhase, Schedule } from '../../domain/schedule';
import { setPhaseDuration } from '../../domain/scheduleEdits';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';

interface FinishPhaseSheetProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  correctedDurationDays: number;
  onFinish: (edited: Schedule) => void;
  onClose: () => void;
}

export function FinishPhaseSheet({
  editor,
  phase,
  correctedDurationDays,
  onFinish,
  onClose,
}: FinishPhaseSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const format = useFormatters();
  const corrected = setPhaseDuration(editor.schedule, phase.id, correctedDurationDays);
  const extraDays = correctedDurationDays - phase.durationDays;

  return (
    <ActionSheet
      title={t(extraDays < 0 ? 'finish.earlyTitle' : 'finish.lateTitle', {
        count: Math.abs(extraDays),
      })}
      message={t('finish.message', { name: phase.name, date: format.date(phase.endDate) })}
      onClose={onClose}
      actions={[
        {
          label: t('finish.correct'),
          description: editor.describeEdit(corrected),
          icon: CalendarCheck,
          tone: 'success',
          onPress: () => onFinish(corrected),
        },
        {
          label: t('finish.keep'),
          description: editor.describeEdit(editor.schedule),
          icon: Check,
          onPress: () => onFinish(editor.schedule),
        },
      ]}
    />
  );
}
