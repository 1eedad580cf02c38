import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EntityRows } from '@/shared/domain/entities';

import {
  buildRow,
  renderHookWithHome,
  renderWithHome,
  TEST_HOME_ID,
} from '../../../../dev/testing';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { RecallAlert } from '../components/RecallAlert';
import { RecallBanners } from '../components/RecallBanners';
import { useRecallNotifications } from '../hooks/useRecallNotifications';

const MATCH = {
  name: 'Oven',
  brand: 'Acme',
  modelNumber: 'OV100',
  recallStatus: 'possible' as const,
  recallNumbers: ['99001'],
};
const PROJECT = buildRow('project', { id: 'project', status: 'completed' });
const ITEM = buildRow('item', MATCH);
const ENTRY = buildRow('recordEntry', { ...MATCH, sourceId: ITEM.id });
const ROWS = { project: [PROJECT], item: [ITEM], recordEntry: [ENTRY] };

describe('the dashboard', () => {
  it('shows one banner for an entry and its source item', async () => {
    await renderWithHome(<RecallBanners />, { rows: ROWS });

    expect(screen.getAllByText('Oven may be recalled')).toHaveLength(1);
  });

  it('ignores the item of a completed project once its entry is corrected', async () => {
    const correctedEntry = { ...ENTRY, modelNumber: 'OV900', recallNumbers: [] };

    await renderWithHome(<RecallBanners />, { rows: { ...ROWS, recordEntry: [correctedEntry] } });

    expect(screen.queryByText('Oven may be recalled')).toBeNull();
  });

  it('shows no banner on the free plan', async () => {
    await renderWithHome(<RecallBanners />, { rows: ROWS, plan: 'free' });

    expect(screen.queryByText('Oven may be recalled')).toBeNull();
  });
});

it('applies a dismissal of an entry to its source item', async () => {
  const { device } = await renderWithHome(<RecallAlert product={ENTRY} />, { rows: ROWS });

  fireEvent.press(screen.getByRole('button', { name: 'Not affected' }));

  await screen.findByText('Recall dismissed');
  expect(device.reader.getRow('item', ITEM.id)?.dismissedRecallNumbers).toEqual(['99001']);
});

describe('notifications', () => {
  async function receiveRows(device: TestDevice, rows: EntityRows): Promise<void> {
    device.api.writeRows(TEST_HOME_ID, rows);
    await act(() => device.engine.syncNow());
  }

  async function receiveFirstMatch(): Promise<{ device: TestDevice; show: jest.SpyInstance }> {
    const { device } = await renderHookWithHome(useRecallNotifications, {
      rows: { project: [PROJECT] },
    });
    await device.services.notifications.requestPermission();
    const show = jest.spyOn(device.services.notifications, 'show');
    await receiveRows(device, { item: [ITEM] });
    await waitFor(() => expect(show).toHaveBeenCalledTimes(1));
    return { device, show };
  }

  it('does not repeat when the item becomes an entry', async () => {
    const { device, show } = await receiveFirstMatch();

    await receiveRows(device, { recordEntry: [ENTRY] });

    expect(show).toHaveBeenCalledTimes(1);
  });

  it('notifies again of a second recall', async () => {
    const { device, show } = await receiveFirstMatch();

    await receiveRows(device, { item: [{ ...ITEM, recallNumbers: ['99001', '99002'] }] });

    await waitFor(() => expect(show).toHaveBeenCalledTimes(2));
  });
});
