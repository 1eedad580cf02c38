import type { Task } from '@/shared/domain/entities';
import { updateRow } from '@/shared/domain/changes';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import {
  buildTodoCompletion,
  buildTodoCreation,
  buildTodoEdit,
} from '../application/buildTodoChanges';
import { listDueTodos } from '../domain/dueTodos';
import { buildTodoTree } from '../domain/todoTree';

function buildTask(id: string, fields: Partial<Task> = {}): Task {
  return buildRow('task', { id, ...fields });
}

function listTreeIds(tasks: Task[]): string[][] {
  return buildTodoTree(tasks).map(({ task, subtasks }) => [task, ...subtasks].map(({ id }) => id));
}

describe('buildTodoTree', () => {
  test('lists subtasks under their parent by order', () => {
    const tasks = [
      buildTask('second', { parentId: 'parent', order: 2 }),
      buildTask('first', { parentId: 'parent', order: 1, done: true }),
      buildTask('parent'),
    ];

    expect(listTreeIds(tasks)).toEqual([['parent', 'first', 'second']]);
  });

  test('sorts by due date, then undated, then done', () => {
    const tasks = [
      buildTask('done', { done: true, dueDate: '2027-01-01' }),
      buildTask('undated'),
      buildTask('later', { dueDate: '2027-02-01' }),
      buildTask('sooner', { dueDate: '2027-01-15' }),
    ];

    expect(listTreeIds(tasks).flat()).toEqual(['sooner', 'later', 'undated', 'done']);
  });

  test('keeps a subtask whose parent was deleted', () => {
    expect(listTreeIds([buildTask('orphan', { parentId: 'deleted' })])).toEqual([['orphan']]);
  });

  test('keeps tasks whose parents form a cycle', () => {
    const tasks = [buildTask('a', { parentId: 'b' }), buildTask('b', { parentId: 'a' })];

    expect(listTreeIds(tasks)).toEqual([['a'], ['b']]);
  });
});

test('listDueTodos returns open tasks that are overdue or due within seven days', () => {
  const tasks = [
    buildTask('lastDay', { dueDate: '2027-01-17' }),
    buildTask('nextWeek', { dueDate: '2027-01-18' }),
    buildTask('overdue', { dueDate: '2026-12-01' }),
    buildTask('done', { dueDate: '2027-01-11', done: true }),
    buildTask('undated'),
  ];

  expect(listDueTodos(tasks, '2027-01-11').map(({ id }) => id)).toEqual(['overdue', 'lastDay']);
});

describe('changes', () => {
  test('completing a to-do completes its subtasks', () => {
    const parent = buildTask('parent');
    const tasks = [parent, buildTask('subtask', { parentId: 'parent' }), buildTask('other')];

    expect(buildTodoCompletion(parent, true, tasks).map(({ id }) => id)).toEqual([
      'parent',
      'subtask',
    ]);
  });

  test('reopening a subtask reopens its parent', () => {
    const subtask = buildTask('subtask', { parentId: 'parent', done: true });

    const changes = buildTodoCompletion(subtask, false, [buildTask('parent', { done: true })]);

    expect(changes).toContainEqual(updateRow('task', 'parent', { done: false }));
  });

  test('a new subtask reopens its parent', () => {
    const tasks = [buildTask('parent', { done: true })];
    const fields = { projectId: 'project', parentId: 'parent', title: 'Call' };

    const reader = createHomeReader({ task: tasks }, buildTodoCreation(fields, tasks));

    expect(reader.getRow('task', 'parent')?.done).toBe(false);
  });

  test('an edit writes only the changed fields', () => {
    const task = buildTask('task', { title: 'Call' });

    const changes = buildTodoEdit(task, { title: 'Call', dueDate: '2027-02-01', assigneeId: null });

    expect(changes).toEqual([updateRow('task', 'task', { dueDate: '2027-02-01' })]);
  });
});
