import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { updateRow } from '@/shared/domain/changes';

import { ChecklistTab } from '../components/list/ChecklistTab';
import * as itemSummary from '../hooks/useItemSummary';
import {
  CABINETS,
  PHASE,
  PROJECT,
  PULLS,
  renderWithItems,
  SINK,
  waitForListLayout,
} from './renderWithItems';

const TAB = <ChecklistTab projectId={PROJECT.id} />;
const ITEMS = [CABINETS, SINK, { ...PULLS, status: 'shipped' as const }];

const getRow = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name}`) });

async function selectFilter(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await waitForListLayout();
}

afterEach(() => jest.restoreAllMocks());

it('shows how late an unordered item is', async () => {
  await renderWithItems(TAB, ITEMS);

  expect(getRow('Cabinets')).toHaveTextContent(/28 days late/);
});

it('marks every item of a done phase installed', async () => {
  const rows = { project: [PROJECT], phase: [{ ...PHASE, status: 'done' as const }], item: ITEMS };
  await renderWithItems(TAB, ITEMS, { rows });

  await act(async () => fireEvent.press(getRow('Mark all installed')));

  expect(screen.getByRole('radio', { name: 'Installed 3' })).toBeOnTheScreen();
});

it('does not offer to install the items of an unfinished phase', async () => {
  await renderWithItems(TAB, ITEMS);

  expect(screen.queryByText('Mark all installed')).toBeNull();
});

it('shows only the items with the selected status', async () => {
  await renderWithItems(TAB, ITEMS);

  await selectFilter('Shipped 1');

  expect(screen.getByText('Pulls')).toBeOnTheScreen();
  expect(screen.queryByText('Sink')).toBeNull();
});

it('marks an item as ordered from the To order filter', async () => {
  const { device } = await renderWithItems(TAB, ITEMS);
  await selectFilter('To order 2');

  fireEvent.press(screen.getByRole('button', { name: 'Mark Sink as ordered' }));

  await screen.findByText('Sink marked as ordered');
  expect(device.reader.getRow('item', SINK.id)?.status).toBe('ordered');
});

it('restores a deleted item on Undo', async () => {
  await renderWithItems(TAB, ITEMS);
  fireEvent(getRow('Sink'), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Delete item' }));
  fireEvent(screen.UNSAFE_getByProps({ title: 'Sink', visible: false }), 'dismiss');
  await screen.findByText('Sink deleted');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Sink')).toBeOnTheScreen();
});

it('adds an item to the first pending phase', async () => {
  const { device } = await renderWithItems(TAB, []);
  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));
  fireEvent.changeText(screen.getByLabelText('Name'), ' Spice rack ');

  fireEvent.press(screen.getByRole('button', { name: 'Add to checklist' }));

  await screen.findByText('Spice rack added');
  expect(device.reader.listRows('item')).toMatchObject([
    { name: 'Spice rack', phaseId: SINK.phaseId, quantity: 1, unit: 'each' },
  ]);
});

it('refuses to add an item without a name', async () => {
  await renderWithItems(TAB, []);
  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));

  fireEvent.press(screen.getByRole('button', { name: 'Add to checklist' }));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('marks an item that was edited offline', async () => {
  const { device } = await renderWithItems(TAB, ITEMS);
  act(() => device.services.connectivity.setOnline(false));

  await act(() => device.commit([updateRow('item', SINK.id, { quantity: 2 })]));

  expect(within(getRow('Sink')).getByLabelText('Waiting to sync')).toBeOnTheScreen();
});

it('offers no Add button in a read-only project', async () => {
  await renderWithItems(TAB, ITEMS, { capabilities: { readOnlyProjectIds: [PROJECT.id] } });

  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});

it('renders only the edited row through an edit and its sync', async () => {
  const summaryHook = jest.spyOn(itemSummary, 'useItemSummary');
  const { device } = await renderWithItems(TAB, ITEMS);
  summaryHook.mockClear();

  await act(() => device.commit([updateRow('item', SINK.id, { quantity: 2 })]));
  await act(() => device.engine.syncNow());

  expect(new Set(summaryHook.mock.calls.map(([item]) => item.name))).toEqual(new Set(['Sink']));
});
