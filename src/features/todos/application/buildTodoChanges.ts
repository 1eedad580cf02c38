import { createRow, deleteRow, updateRow, type Change } from '@/shared/domain/changes';
import type { Task } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';

export type TodoFormValues = Pick<Task, 'title' | 'dueDate' | 'assigneeId'>;

/** Appends a task after the project's `tasks`. A new subtask reopens its parent. */
export function buildTodoCreation(
  fields: Pick<Task, 'projectId' | 'parentId' | 'title'>,
  tasks: readonly Task[],
): Change[] {
  const order = tasks.reduce((maxOrder, task) => Math.max(maxOrder, task.order), -1) + 1;
  const doneParents = tasks.filter(task => task.id === fields.parentId && task.done);
  return [
    createRow('task', createId(), { ...fields, order }),
    ...doneParents.map(parent => updateRow('task', parent.id, { done: false })),
  ];
}

/**
 * Completing `task` completes its subtasks, and reopening it reopens its parent. Only tasks in
 * `writableTasks` are affected, because one forbidden change makes the server refuse all of them.
 */
export function buildTodoCompletion(
  task: Task,
  isDone: boolean,
  writableTasks: readonly Task[],
): Change[] {
  const relatedTasks = writableTasks.filter(other =>
    isDone ? other.parentId === task.id : other.id === task.parentId,
  );
  return [task, ...relatedTasks]
    .filter(({ done }) => done !== isDone)
    .map(({ id }) => updateRow('task', id, { done: isDone }));
}

/** Writes only the changed fields, so that a concurrent edit of another field survives. */
export function buildTodoEdit(task: Task, values: TodoFormValues): Change[] {
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => task[field as keyof TodoFormValues] !== value,
  );
  return [updateRow('task', task.id, Object.fromEntries(changedEntries))];
}

export function buildTodoDeletion(task: Task, subtasks: readonly Task[]): Change[] {
  return [task, ...subtasks].map(({ id }) => deleteRow('task', id));
}
