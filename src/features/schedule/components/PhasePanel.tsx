import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Footer, IconButton, Stepper, Text, type ButtonProps } from '@/shared/ui';

import { findPhase, type DatedPhase, type Schedule } from '../domain/schedule';
import { DURATION_LIMITS } from '../domain/scheduleDates';
import { usePhaseActions } from '../hooks/usePhaseActions';
import type { ScheduleEditor } from '../hooks/useScheduleEditor';
import { PhaseSheets } from './sheets/PhaseSheets';

interface PhasePanelProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  preview: Schedule | null;
  note: string | undefined;
  onChangeDuration: (durationDays: number) => void;
  onFinished: () => void;
}

/** The selected phase's controls. During a drag it states the effect of releasing. */
export function PhasePanel({
  editor,
  phase,
  preview,
  note,
  onChangeDuration,
  onFinished,
}: PhasePanelProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const actions = usePhaseActions(editor, phase, onFinished);
  const { name } = phase;
  const { durationDays } = (preview && findPhase(preview, phase.id)) ?? phase;

  const statusButtons: Record<DatedPhase['status'], ButtonProps> = {
    pending: {
      label: t('panel.start'),
      accessibilityLabel: t('panel.startNamed', { name }),
      onPress: () => actions.requestStatus('in_progress'),
    },
    in_progress: {
      label: t('panel.finish'),
      accessibilityLabel: t('panel.finishNamed', { name }),
      onPress: () => actions.requestStatus('done'),
    },
    done: {
      label: t('panel.reopen'),
      accessibilityLabel: t('panel.reopenNamed', { name }),
      variant: 'secondary',
      onPress: () => actions.setStatus('in_progress'),
    },
  };

  return (
    <Footer>
      <View className="-mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          {preview ? (
            <Text variant="secondaryStrong" color="primary" aria-live="polite">
              {editor.describeEdit(preview)}
            </Text>
          ) : (
            <Text variant="secondary">
              {[t(`status.${phase.status}`), note].filter(Boolean).join(' · ')}
            </Text>
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          color="foreground"
          label={t('panel.actions', { name })}
          onPress={() => actions.setSheet('menu')}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Stepper
          label={t('panel.duration', { name })}
          value={durationDays}
          valueText={t('common:dayCount', { count: durationDays })}
          {...DURATION_LIMITS}
          onChange={onChangeDuration}
        />
        <Button {...statusButtons[phase.status]} isCompact className="grow" />
      </View>
      <PhaseSheets editor={editor} phase={phase} actions={actions} />
    </Footer>
  );
}
