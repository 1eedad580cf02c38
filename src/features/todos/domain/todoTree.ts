import type { Task } from '@/shared/domain/entities';

export interface Todo {
  task: Task;
  subtasks: Task[];
}

export interface TodoProgress {
  doneCount: number;
  totalCount: number;
}

const LAST_DATE = '9999-12-31';

function compareByOrder(first: Task, second: Task): number {
  return first.order - second.order || first.id.localeCompare(second.id);
}

/** Sorts open tasks before done ones, then by due date with undated tasks last, then by `order`. */
export function compareByUrgency(first: Task, second: Task): number {
  return (
    Number(first.done) - Number(second.done) ||
    (first.dueDate ?? LAST_DATE).localeCompare(second.dueDate ?? LAST_DATE) ||
    compareByOrder(first, second)
  );
}

/**
 * Groups `tasks` into one level of subtasks. A task whose parent is missing, or is itself a subtask,
 * becomes a root, so a subtask stays visible when another device deleted its parent.
 */
export function buildTodoTree(tasks: readonly Task[]): Todo[] {
  const taskIds = new Set<string | null>(tasks.map(task => task.id));
  const roots = new Map<string | null, Todo>(
    tasks
      .filter(task => !taskIds.has(task.parentId))
      .map(task => [task.id, { task, subtasks: [] }]),
  );
  const todos = [...roots.values()];
  for (const task of tasks.filter(({ id }) => !roots.has(id)).sort(compareByOrder)) {
    const parent = roots.get(task.parentId);
    if (parent) parent.subtasks.push(task);
    else todos.push({ task, subtasks: [] });
  }
  return todos.sort((first, second) => compareByUrgency(first.task, second.task));
}

export function computeTodoProgress(tasks: readonly Task[]): TodoProgress {
  return { doneCount: tasks.filter(task => task.done).length, totalCount: tasks.length };
}
