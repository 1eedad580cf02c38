import { useTranslation } from 'react-i18next';

import type { Task } from '@/shared/domain/entities';
import { isProjectEditable, useActiveHome, useCommit, useSessionUser } from '@/shared/sync';

import { buildTodoCompletion } from '../application/buildTodoChanges';

export interface TodoCompletion {
  canComplete: (task: Task) => boolean;
  setDone: (task: Task, isDone: boolean) => Promise<boolean>;
}

/** `tasks` must include the parent and the subtasks of each task passed to `setDone`. */
export function useTodoCompletion(tasks: readonly Task[]): TodoCompletion {
  const { t } = useTranslation('todos');
  const home = useActiveHome();
  const user = useSessionUser();
  const commit = useCommit();

  const canComplete = (task: Task): boolean =>
    isProjectEditable(home, task.projectId) ||
    (Boolean(home?.capabilities.canContribute) && task.assigneeId === user.id);

  return {
    canComplete,
    setDone: (task, isDone) =>
      commit(buildTodoCompletion(task, isDone, tasks.filter(canComplete)), {
        undoMessage: isDone ? t('completed', { title: task.title }) : undefined,
      }),
  };
}
