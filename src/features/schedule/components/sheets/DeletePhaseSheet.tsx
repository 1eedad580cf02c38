import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SelectField, Sheet } from '@/shared/ui';

import type { ItemDestination } from '../../application/buildPhaseChanges';
import { findPreviousPhase, type DatedPhase } from '../../domain/schedule';
import { removePhase } from '../../domain/scheduleEdits';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';
import { EffectNote } from './EffectNote';

interface DeletePhaseSheetProps {
  editor: ScheduleEditor;
  phase: DatedPhase;
  itemCount: number;
  onDelete: (destination: ItemDestination) => Promise<boolean>;
  onClose: () => void;
}

export function DeletePhaseSheet({
  editor,
  phase,
  itemCount,
  onDelete,
  onClose,
}: DeletePhaseSheetProps): ReactNode {
  const { t } = useTranslation('schedule');
  const edited = removePhase(editor.schedule, phase.id);
  const adjacentPhase = findPreviousPhase(editor.schedule, phase.id) ?? edited.phases[0];
  const [choice, setChoice] = useState(adjacentPhase?.id ?? 'unassigned');

  const deletePhase = async (): Promise<void> => {
    const destination: ItemDestination =
      choice === 'unassigned' || choice === 'deleted'
        ? { kind: choice }
        : { kind: 'phase', phaseId: choice };
    if (await onDelete(destination)) onClose();
  };

  return (
    <Sheet
      title={t('delete.title', { name: phase.name })}
      message={t('delete.message', { count: itemCount })}
      onClose={onClose}
      footer={<Button variant="destructive" label={t('menu.delete')} onPress={deletePhase} />}
    >
      <SelectField
        label={t('delete.label')}
        value={choice}
        onChange={setChoice}
        options={[
          ...edited.phases.map(({ id, name }) => ({
            value: id,
            label: t('delete.moveTo', { name }),
          })),
          { value: 'unassigned', label: t('delete.unassigned') },
          { value: 'deleted', label: t('delete.deleted') },
        ]}
      />
      <EffectNote text={editor.describeEdit(edited)} />
    </Sheet>
  );
}
