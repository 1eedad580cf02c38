import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { ActionSheet } from '@/shared/ui';

import type { DateCorrection, MilestoneStatus } from '../../domain/phaseStatus';
import type { DatedPhase, Schedule } from '../../domain/schedule';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';

interface DateCorrectionSheetProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  status: MilestoneStatus;
  correction: DateCorrection;
  onChoose: (edited: Schedule) => void;
  onClose: () => void;
}

/** Asks whether a phase that starts or ends off plan takes today's date or keeps its own. */
export function DateCorrectionSheet({
  editor,
  phase,
  status,
  correction: { plannedDate, lateDayCount, schedule },
  onChoose,
  onClose,
}: DateCorrectionSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const format = useFormatters();
  const titleKey = lateDayCount < 0 ? 'earlyTitle' : 'lateTitle';

  return (
    <ActionSheet
      title={t(`correction.${status}.${titleKey}`, { count: Math.abs(lateDayCount) })}
      message={t(`correction.${status}.message`, {
        name: phase.name,
        date: format.date(plannedDate),
      })}
      onClose={onClose}
      actions={[
        {
          label: t(`correction.${status}.correct`),
          description: editor.describeEdit(schedule),
          icon: CalendarCheck,
          tone: 'success',
          onPress: () => onChoose(schedule),
        },
        {
          label: t('correction.keep'),
          description: editor.describeEdit(editor.schedule),
          icon: Check,
          onPress: () => onChoose(editor.schedule),
        },
      ]}
    />
  );
}
