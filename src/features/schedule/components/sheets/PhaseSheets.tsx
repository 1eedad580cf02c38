import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet, OptionSheet } from '@/shared/ui';

import type { DatedPhase } from '../../domain/schedule';
import type { PhaseActions } from '../../hooks/usePhaseActions';
import { usePositionChoices } from '../../hooks/usePositionChoices';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';
import { DateCorrectionSheet } from './DateCorrectionSheet';
import { DeletePhaseSheet } from './DeletePhaseSheet';
import { DurationSheet } from './DurationSheet';
import { PhaseMenuSheet } from './PhaseMenuSheet';
import { StartDateSheet } from './StartDateSheet';

interface PhaseSheetsProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  actions: PhaseActions;
}

/** Renders the sheet that `actions.sheet` names. */
export function PhaseSheets({ editor, phase, actions }: PhaseSheetsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { phases } = editor.schedule;
  const positions = usePositionChoices(phases.filter(({ id }) => id !== phase.id));
  const onClose = (): void => actions.setSheet(null);
  const sheetProps = { editor, phase, onClose };

  switch (actions.sheet) {
    case null:
      return null;
    case 'menu':
      return <PhaseMenuSheet phase={phase} actions={actions} />;
    case 'start':
      return <StartDateSheet {...sheetProps} />;
    case 'duration':
      return <DurationSheet {...sheetProps} />;
    case 'rename':
      return (
        <NameSheet
          title={t('rename.title')}
          initialValue={phase.name}
          onSave={actions.renamePhase}
          onClose={onClose}
        />
      );
    case 'reorder':
      return (
        <OptionSheet
          title={t('position.title', { name: phase.name })}
          options={positions}
          value={phases.findIndex(({ id }) => id === phase.id)}
          onChange={actions.movePhase}
          onClose={onClose}
        />
      );
    case 'in_progress':
    case 'done': {
      const status = actions.sheet;
      const correction = actions.getDateCorrection(status);
      return (
        correction && (
          <DateCorrectionSheet
            {...sheetProps}
            status={status}
            correction={correction}
            onChoose={edited => actions.setStatus(status, edited)}
          />
        )
      );
    }
    case 'delete':
      return (
        <DeletePhaseSheet
          {...sheetProps}
          itemCount={actions.items.length}
          onDelete={actions.deletePhase}
        />
      );
  }
}
