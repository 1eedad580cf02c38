import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteRow, updateRow } from '@/shared/domain/changes';

import {
  buildRow,
  renderHookWithHome,
  renderWithHome,
  TEST_HOME_ID,
  TEST_USER_ID,
} from '../../../../dev/testing';
import { useActiveHome, useCommit, useRow, useRowSyncState } from '..';

const kitchen = buildRow('room', { name: 'Kitchen' });
const pantry = buildRow('room', { name: 'Pantry' });
const rows = { room: [kitchen, pantry] };

describe('useRow', () => {
  it('re-renders only the component whose row changed', async () => {
    const renderedIds: string[] = [];
    function RoomRow({ id }: { id: string }) {
      useRow('room', id);
      useRowSyncState(id);
      renderedIds.push(id);
      return null;
    }
    const { device } = await renderWithHome(
      rows.room.map(({ id }) => <RoomRow key={id} id={id} />),
      { rows },
    );
    renderedIds.length = 0;

    await act(async () => {
      await device.commit([updateRow('room', pantry.id, { name: 'Larder' })]);
      await device.engine.syncNow();
    });

    expect(new Set(renderedIds)).toEqual(new Set([pantry.id]));
  });
});

describe('useActiveHome', () => {
  it('shows an offline edit of the home', async () => {
    const { device, result } = await renderHookWithHome(useActiveHome);
    device.services.connectivity.setOnline(false);

    await act(() => device.commit([updateRow('home', TEST_HOME_ID, { currency: 'EUR' })]));

    expect(result.current?.currency).toBe('EUR');
  });
});

describe('useCommit', () => {
  it('reverts the changes when Undo is pressed', async () => {
    const { device, result } = await renderHookWithHome(useCommit, { rows });
    await act(() => result.current([deleteRow('room', pantry.id)], { undoMessage: 'Deleted' }));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));

    expect(device.reader.getRow('room', pantry.id)?.name).toBe('Pantry');
  });

  it('shows an error and resolves to false when storing fails', async () => {
    const { device, result } = await renderHookWithHome(useCommit, { rows });
    const editStore = device.services.storage.open(`edits-${TEST_USER_ID}`);
    jest.spyOn(editStore, 'setMany').mockRejectedValue(new Error('disk full'));

    const isStored = await act(() => result.current([deleteRow('room', pantry.id)]));

    expect(isStored).toBe(false);
    expect(screen.getByText(/couldn’t save that/)).toBeOnTheScreen();
  });
});
