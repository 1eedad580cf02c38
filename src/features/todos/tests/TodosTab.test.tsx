import { screen, userEvent } from '@testing-library/react-native';

import { buildRow, renderWithHome, TEST_USER_ID } from '../../../../dev/testing';
import type { RenderedApp, RenderOptions } from '../../../../dev/testing/render';
import { DueTodosSection } from '../components/DueTodosSection';
import { TodosTab } from '../components/TodosTab';

const project = buildRow('project');
const parent = buildRow('task', {
  projectId: project.id,
  title: 'Inspection',
  assigneeId: TEST_USER_ID,
});
const subtask = buildRow('task', { projectId: project.id, parentId: parent.id, title: 'Book it' });
const tiler = { userId: '00000000-0000-4000-8000-000000000009', name: 'Tiler' };

function renderTab(options: RenderOptions = {}): Promise<RenderedApp> {
  return renderWithHome(<TodosTab projectId={project.id} assignees={[tiler]} />, {
    rows: { project: [project], task: [parent, subtask] },
    ...options,
  });
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

// With real timers, FlashList can update its state after a test's last `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Undo restores a deleted to-do with its subtasks', async () => {
  const { device } = await renderTab();
  await pressButton(/^Inspection/);
  await pressButton('Delete with its subtask');
  expect(device.reader.listRows('task')).toHaveLength(0);

  await pressButton('Undo');

  expect(device.reader.listRows('task')).toHaveLength(2);
});

test('a to-do can be assigned to another member', async () => {
  const { device } = await renderTab();

  await pressButton(/^Book it/);
  await pressButton(/^Assigned to/);
  await userEvent.press(screen.getByRole('radio', { name: 'Tiler' }));
  await pressButton('Save');

  expect(device.reader.getRow('task', subtask.id)?.assigneeId).toBe(tiler.userId);
});

test('a blank title is refused', async () => {
  await renderTab();
  await pressButton(/^Book it/);

  await userEvent.clear(screen.getByLabelText('What needs doing'));
  await pressButton('Save');

  expect(await screen.findByText('Say what needs doing.')).toBeOnTheScreen();
});

describe('a contractor', () => {
  const contractor = { capabilities: { canEdit: false, canContribute: true } };

  test('cannot add or edit', async () => {
    await renderTab(contractor);

    expect(screen.getByText('Inspection')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  test('completes their to-do without changing its unassigned subtask', async () => {
    const { device } = await renderTab(contractor);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Inspection' }));

    const doneTasks = device.reader.listRows('task').filter(task => task.done);
    expect(doneTasks.map(task => task.id)).toEqual([parent.id]);
  });

  test('cannot complete a to-do that is not theirs', async () => {
    await renderTab(contractor);

    expect(screen.getByRole('checkbox', { name: 'Book it' })).toBeDisabled();
  });

  test('cannot complete their to-do after the plan lapses', async () => {
    await renderTab({ capabilities: { canEdit: false, canContribute: false } });

    expect(screen.getByRole('checkbox', { name: 'Inspection' })).toBeDisabled();
  });
});

test('the dashboard omits the to-dos of an archived project', async () => {
  const archivedProject = buildRow('project', { status: 'archived' });
  const dueDate = '2020-01-01';
  const task = [
    buildRow('task', { projectId: project.id, title: 'Current', dueDate }),
    buildRow('task', { projectId: archivedProject.id, title: 'Archived', dueDate }),
  ];

  await renderWithHome(<DueTodosSection />, {
    rows: { project: [project, archivedProject], task },
  });

  expect(screen.getByText('Current')).toBeOnTheScreen();
  expect(screen.queryByText('Archived')).toBeNull();
});
