import { addDays } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';

import type { DemoContext } from './context';

export const after = ['planning'];

const TODOS = [
  { key: 'outlets', title: 'Mark outlet positions on the island', dueInDays: -1, isMine: true },
  { key: 'inspection', title: 'Get ready for the rough-in inspection', dueInDays: 3 },
  { key: 'booking', parentKey: 'inspection', title: 'Book the inspector', isDone: true },
  { key: 'photos', parentKey: 'inspection', title: 'Photograph the open walls' },
  { key: 'card', parentKey: 'inspection', title: 'Post the permit card' },
  { key: 'slab', title: 'Pick the slab at the stone yard', dueInDays: 12 },
  { key: 'donation', title: 'Donate the old cabinet doors' },
  { key: 'permit', title: 'Pull the electrical permit', isDone: true },
  { key: 'temporary', title: 'Set up a temporary kitchen', isDone: true },
];

export function buildChanges({ getId, today, userId }: DemoContext): Change[] {
  return TODOS.map((todo, order) =>
    createRow('task', getId(`task.${todo.key}`), {
      projectId: getId('project.kitchen'),
      parentId: todo.parentKey ? getId(`task.${todo.parentKey}`) : null,
      title: todo.title,
      done: todo.isDone ?? false,
      dueDate: todo.dueInDays === undefined ? null : addDays(today, todo.dueInDays),
      assigneeId: todo.isMine ? userId : null,
      order,
    }),
  );
}
