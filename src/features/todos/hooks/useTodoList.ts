import { useMemo, useState } from 'react';

import type { Task } from '@/shared/domain/entities';
import { useToday } from '@/shared/ports';
import { useIsProjectEditable, useRowsBy } from '@/shared/sync';

import { isTodoOverdue } from '../domain/dueTodos';
import {
  buildTodoTree,
  computeTodoProgress,
  type Todo,
  type TodoProgress,
} from '../domain/todoTree';
import { useQuickAdd, type QuickAdd } from './useQuickAdd';
import { useTodoCompletion, type TodoCompletion } from './useTodoCompletion';

interface TodoList {
  todos: Todo[];
  progress: TodoProgress;
  overdueCount: number;
  isEditable: boolean;
  completion: TodoCompletion;
  quickAdd: QuickAdd;
  /** The task as it was when its form opened. */
  editedTask: Task | null;
  setEditedTask: (task: Task | null) => void;
}

export function useTodoList(projectId: string): TodoList {
  const tasks = useRowsBy('task', 'projectId', projectId);
  const today = useToday();
  const todos = useMemo(() => buildTodoTree(tasks), [tasks]);
  const [editedTask, setEditedTask] = useState<Task | null>(null);

  return {
    todos,
    progress: computeTodoProgress(todos.map(todo => todo.task)),
    overdueCount: tasks.filter(task => isTodoOverdue(task, today)).length,
    isEditable: useIsProjectEditable(projectId),
    completion: useTodoCompletion(tasks),
    quickAdd: useQuickAdd(projectId, tasks),
    editedTask,
    setEditedTask,
  };
}
