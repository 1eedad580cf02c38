import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { updateRow } from '@/shared/domain/changes';

import { buildRow, renderWithHome, type RenderedApp } from '../../../../dev/testing';
import { FocusScope, useRow } from '..';

const room = buildRow('room', { name: 'Pantry' });
const recordName = jest.fn();

function RoomName(): ReactNode {
  recordName(useRow('room', room.id)?.name);
  return null;
}

function RoomScreen(): ReactNode {
  return (
    <FocusScope value={useNavigation()}>
      <RoomName />
    </FocusScope>
  );
}

function renderRoomScreen(): Promise<RenderedApp> {
  return renderWithHome(<RoomScreen />, { rows: { room: [room] }, screens: { Editor: null } });
}

async function renameRoom({ device }: RenderedApp): Promise<void> {
  await act(() => device.commit([updateRow('room', room.id, { name: 'Larder' })]));
}

describe('FocusScope', () => {
  it('re-renders a focused screen after an edit', async () => {
    await renameRoom(await renderRoomScreen());

    expect(recordName).toHaveBeenLastCalledWith('Larder');
  });

  it('does not re-render a covered screen after an edit', async () => {
    const app = await renderRoomScreen();
    act(() => app.navigation.navigate('Editor'));

    await renameRoom(app);

    expect(recordName).toHaveBeenLastCalledWith('Pantry');
  });

  it('shows the edit when the screen regains focus', async () => {
    const app = await renderRoomScreen();
    act(() => app.navigation.navigate('Editor'));
    await renameRoom(app);

    act(() => app.navigation.goBack());

    expect(recordName).toHaveBeenLastCalledWith('Larder');
  });
});
