import { useState } from 'react';

import type { Project } from '@/shared/domain/entities';
import { useServices, useToday } from '@/shared/ports';
import { useActiveHome, useCommit, useHomeReader, useUnusedIdCount } from '@/shared/sync';
import { hideToast } from '@/shared/ui';

import { buildProjectEntries } from '../application/buildProjectEntries';
import { buildProjectCompletion } from '../application/buildProjectStatusChanges';
import {
  canCompleteProject,
  countUnfinishedPhases,
  reviewCompletion,
  type CompletionReview,
} from '../domain/completionReview';
import { useCommitEntries } from './useCommitEntries';

interface ProjectCompletion extends CompletionReview {
  canComplete: boolean;
  unfinishedPhaseCount: number;
  newEntryCount: number;
  isSubmitting: boolean;
  completeProject: () => Promise<void>;
}

export function useProjectCompletion(project: Project): ProjectCompletion {
  const { clock } = useServices();
  const today = useToday();
  const reader = useHomeReader();
  const commit = useCommit();
  const commitEntries = useCommitEntries();
  const canEdit = useActiveHome()?.capabilities.canEdit ?? false;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const newEntries = buildProjectEntries(reader, project, today);
  // Creating an entry that the user deleted does not restore it.
  const newEntryCount = useUnusedIdCount(newEntries.map(({ id }) => id));

  // Two mutations, so that a refusal of the entries cannot block the status. The entries go
  // first, so that an interruption leaves a project that can be completed again.
  const completeProject = async (): Promise<void> => {
    setIsSubmitting(true);
    // The last phase's Undo would otherwise leave a completed project with an unfinished phase.
    hideToast();
    if (await commitEntries(newEntries)) {
      await commit(buildProjectCompletion(reader, project.id, clock.now()));
    }
    setIsSubmitting(false);
  };

  return {
    ...reviewCompletion(reader, project.id),
    canComplete: canEdit && canCompleteProject(reader, project),
    unfinishedPhaseCount: countUnfinishedPhases(reader, project.id),
    newEntryCount,
    isSubmitting,
    completeProject,
  };
}
