import { act } from '@testing-library/react-native';

import { createRow } from '@/shared/domain/changes';

import { buildRow, renderHookWithHome, startTestDevice } from '../../../../dev/testing';
import { useEntryEditor } from '../hooks/useEntryEditor';

const ENTRY = buildRow('recordEntry');
const LAPSED_HOME = { rows: { recordEntry: [ENTRY] }, plan: 'free' } as const;

it('makes a backed-up entry read-only after a lapse', async () => {
  const { result } = await renderHookWithHome(() => useEntryEditor(ENTRY), LAPSED_HOME);

  expect(result.current.isReadOnly).toBe(true);
});

it('keeps a device-only entry editable on the free plan', async () => {
  const device = await startTestDevice({ plan: 'free' });
  await device.commit([createRow('recordEntry', ENTRY.id, { kind: 'paint', name: 'Chalk' })], true);

  const { result } = await renderHookWithHome(() => useEntryEditor(ENTRY), { device });

  expect(result.current.isReadOnly).toBe(false);
});

it('keeps an entry when a deletion that cannot be undone is not confirmed', async () => {
  const { result, device } = await renderHookWithHome(() => useEntryEditor(ENTRY), LAPSED_HOME);
  device.services.dialogs.setAnswer(false);

  await act(() => result.current.deleteEntry());

  expect(device.reader.getRow('recordEntry', ENTRY.id)).toBeDefined();
});
