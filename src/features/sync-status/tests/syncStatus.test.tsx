import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createRow, updateRow } from '@/shared/domain/changes';

import { buildRow, renderWithHome, startTestDevice } from '../../../../dev/testing';
import { RowSyncMarker, SyncIndicator } from '..';
import { SyncStatusScreen } from '../screens/SyncStatusScreen';

async function renderWithRefusedProject(element: ReactNode) {
  const device = await startTestDevice({ plan: 'free', rows: { project: [buildRow('project')] } });
  await device.commit([
    createRow('project', 'bath', {
      name: 'Bath',
      templateKey: 'bathroom',
      startDate: '2027-02-01',
    }),
  ]);
  await device.commit([updateRow('project', 'bath', { budgetTotal: 1000 })]);
  await device.engine.syncNow();
  return renderWithHome(element, { device });
}

async function renderWithOfflineEdit(element: ReactNode) {
  const device = await startTestDevice({ rows: { item: [buildRow('item', { id: 'sink' })] } });
  device.services.connectivity.setOnline(false);
  await device.commit([updateRow('item', 'sink', { status: 'ordered', actualCost: 1000 })]);
  return renderWithHome(element, { device });
}

async function pressDiscard(): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Discard/ })));
}

describe('SyncStatusScreen', () => {
  it('says what was refused, why, and what waits on it', async () => {
    await renderWithRefusedProject(<SyncStatusScreen />);

    expect(screen.getByText('Added project “Bath”')).toBeOnTheScreen();
    expect(screen.getByText('The free plan has one open project at a time.')).toBeOnTheScreen();
    expect(screen.getByText('1 later change is waiting on this one.')).toBeOnTheScreen();
  });

  it('names the changed fields of a pending edit', async () => {
    await renderWithOfflineEdit(<SyncStatusScreen />);

    expect(screen.getByText('Status, price')).toBeOnTheScreen();
  });

  it('says so when a retry is refused again', async () => {
    await renderWithRefusedProject(<SyncStatusScreen />);

    fireEvent.press(screen.getByRole('button', { name: /^Retry/ }));

    expect(await screen.findByText('That change still couldn’t be saved.')).toBeOnTheScreen();
  });

  it('removes a discarded edit', async () => {
    const { device } = await renderWithRefusedProject(<SyncStatusScreen />);

    await pressDiscard();

    expect(device.reader.getRow('project', 'bath')).toBeUndefined();
  });

  it('keeps the edit when the discard is cancelled', async () => {
    const { device } = await renderWithRefusedProject(<SyncStatusScreen />);
    device.services.dialogs.setAnswer(false);

    await pressDiscard();

    expect(device.reader.getRow('project', 'bath')).toBeDefined();
  });
});

describe('SyncIndicator', () => {
  it('is absent while everything is synced', async () => {
    await renderWithHome(<SyncIndicator />);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('counts the edits that wait while offline', async () => {
    await renderWithOfflineEdit(<SyncIndicator />);

    expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
  });
});

describe('RowSyncMarker', () => {
  it('marks a refused row', async () => {
    await renderWithRefusedProject(<RowSyncMarker rowId="bath" />);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('marks a row that waits while offline', async () => {
    await renderWithOfflineEdit(<RowSyncMarker rowId="sink" />);

    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });
});
