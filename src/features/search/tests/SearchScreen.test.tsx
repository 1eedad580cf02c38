import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRow } from '@/shared/domain/changes';
import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, renderWithHome } from '../../../../dev/testing';
import type { RenderedApp } from '../../../../dev/testing/render';
import { SearchScreen } from '../screens/SearchScreen';

const project = buildRow('project', { name: 'Oak project' });
const projectId = project.id;
const room = buildRow('room', { name: 'Oak room' });
const item = buildRow('item', { projectId, name: 'Oak item' });
const entry = buildRow('recordEntry', { name: 'Oak record' });
const file = buildRow('fileDoc', { name: 'Oak file' });
const note = buildRow('note', { projectId, body: '# Oak note' });
const task = buildRow('task', { projectId, title: 'Oak task' });
const reminder = buildRow('reminder', { title: 'Oak reminder' });

async function searchFor(query: string, rows: EntityRows, route = 'Other'): Promise<RenderedApp> {
  const app = await renderWithHome(<SearchScreen />, {
    rows: { project: [project], ...rows },
    screens: { [route]: null },
  });
  fireEvent.changeText(screen.getByLabelText('Search this home'), query);
  return app;
}

it.each<[string, string, EntityRows, object]>([
  ['Oak project', 'Project', {}, { projectId }],
  ['Oak room', 'RoomDetail', { room: [room] }, { roomId: room.id }],
  ['Oak item', 'ItemDetail', { item: [item] }, { itemId: item.id }],
  ['Oak record', 'RecordEntry', { recordEntry: [entry] }, { entryId: entry.id }],
  ['Oak file', 'FilePreview', { fileDoc: [file] }, { fileId: file.id }],
  ['Oak note', 'NoteEditor', { note: [note] }, { projectId, noteId: note.id }],
  ['Oak task', 'Project', { task: [task] }, { projectId, tab: 'todos' }],
  ['Oak reminder', 'ReminderDetail', { reminder: [reminder] }, { reminderId: reminder.id }],
])('the result "%s" opens %s', async (title, name, rows, params) => {
  const { navigation } = await searchFor(title, rows, name);

  fireEvent.press(await screen.findByText(title));

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

it('shows all of a shortened group under its filter', async () => {
  const items = Array.from({ length: 6 }, () => buildRow('item', { projectId, name: 'Oak item' }));
  await searchFor('oak', { item: items });
  expect(await screen.findByText('Items · 5 of 6')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Items · 6' }));

  expect(await screen.findAllByText('Oak item')).toHaveLength(6);
});

it('shows an edit that was made on the screen of a result', async () => {
  const { device, navigation } = await searchFor('oak item', { item: [item] }, 'ItemDetail');
  fireEvent.press(await screen.findByText('Oak item'));

  await act(() => device.commit([updateRow('item', item.id, { name: 'Oak item, sanded' })]));
  act(() => navigation.goBack());

  expect(await screen.findByText('Oak item, sanded')).toBeOnTheScreen();
});

it('shows the line of a note that matched', async () => {
  const body = 'Site visit\n\nThe gas shutoff is behind the range.';

  await searchFor('shutoff', { note: [{ ...note, body }] });

  expect(await screen.findByText(/^The gas shutoff is behind the range\./)).toBeOnTheScreen();
});
