import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ScrollBody, useDisclosure } from '@/shared/ui';

import type { Schedule } from '../domain/schedule';
import { useScheduleTab } from '../hooks/useScheduleTab';
import { PhasePanel } from './PhasePanel';
import { ScheduleIllustration } from './ScheduleIllustration';
import { ScheduleSummary } from './ScheduleSummary';
import { AddPhaseSheet } from './sheets/AddPhaseSheet';
import { StartDateSheet } from './sheets/StartDateSheet';
import { PhaseTimeline, type PhaseAnnotations } from './timeline/PhaseTimeline';

export interface ScheduleTabProps {
  projectId: string;
  /** Banners, shown above the timeline. */
  header?: ReactNode;
  /** Also called for each step of a drag, with the previewed schedule. */
  annotatePhases?: (schedule: Schedule) => PhaseAnnotations;
}

export function ScheduleTab({ projectId, header, annotatePhases }: ScheduleTabProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { editor, preview, selection } = useScheduleTab(projectId);
  const addSheet = useDisclosure();
  const startSheet = useDisclosure();
  const shownSchedule = preview ?? editor.schedule;
  const annotations = annotatePhases?.(shownSchedule);
  const [firstPhase] = editor.schedule.phases;
  const isFinished = editor.schedule.phases.every(phase => phase.status === 'done');
  const addButton = selection && { label: t('add.title'), icon: Plus, onPress: addSheet.open };

  return (
    <>
      {/* The key scrolls to the top once every phase is done, where `header` offers the next step. */}
      <ScrollBody key={isFinished ? 'finished' : 'unfinished'}>
        {header}
        {firstPhase ? (
          <>
            <PhaseTimeline
              schedule={shownSchedule}
              baseline={editor.schedule}
              annotations={annotations}
              selection={selection}
            />
            <ScheduleSummary schedule={shownSchedule} onEditStart={selection && startSheet.open} />
            {addButton && <Button variant="secondary" {...addButton} />}
          </>
        ) : (
          <EmptyState
            illustration={<ScheduleIllustration />}
            title={t('empty.title')}
            message={t(selection ? 'empty.message' : 'empty.readOnlyMessage')}
            action={addButton}
          />
        )}
      </ScrollBody>
      {selection?.phase && (
        <PhasePanel
          key={selection.phase.id}
          editor={editor}
          phase={selection.phase}
          preview={preview}
          note={annotations?.get(selection.phase.id)?.note}
          onChangeDuration={selection.saveDuration}
          onFinished={() => selection.selectPhase(null)}
        />
      )}
      {addSheet.isOpen && <AddPhaseSheet editor={editor} onClose={addSheet.close} />}
      {startSheet.isOpen && firstPhase && (
        <StartDateSheet editor={editor} phase={firstPhase} onClose={startSheet.close} />
      )}
    </>
  );
}
