import { useState } from 'react';
import { create } from 'zustand';

import type { Task } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';

import { buildTodoCreation } from '../application/buildTodoChanges';

export interface QuickAdd {
  title: string;
  setTitle: (title: string) => void;
  /** The task that receives the new subtask, or undefined to add a to-do. */
  parent: Task | undefined;
  setParentId: (parentId: string | null) => void;
  canSubmit: boolean;
  submit: () => Promise<void>;
}

/** Unsubmitted titles by project id. Switching project tabs unmounts the field. */
const useDraftTitles = create<Record<string, string>>(() => ({}));

export function useQuickAdd(projectId: string, tasks: readonly Task[]): QuickAdd {
  const commit = useCommit();
  const title = useDraftTitles(titles => titles[projectId] ?? '');
  const [parentId, setParentId] = useState<string | null>(null);
  const parent = tasks.find(task => task.id === parentId);
  const canSubmit = title.trim() !== '';

  const setTitle = (value: string): void => useDraftTitles.setState({ [projectId]: value });

  const submit = async (): Promise<void> => {
    if (!canSubmit) return;
    setTitle('');
    const fields = { projectId, parentId: parent?.id ?? null, title: title.trim() };
    const isStored = await commit(buildTodoCreation(fields, tasks));
    if (!isStored) setTitle(title);
  };

  return { title, setTitle, parent, setParentId, canSubmit, submit };
}
