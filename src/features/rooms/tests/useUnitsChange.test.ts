import { act } from '@testing-library/react-native';

import type { Item, Project } from '@/shared/domain/entities';

import { renderHookWithHome } from '../../../../dev/testing';
import { buildRow, TEST_HOME_ID } from '../../../../dev/testing/rows';
import { useUnitsChange } from '../hooks/useUnitsChange';

async function changeToMetric(
  projectFields: Partial<Project>,
  itemFields: Partial<Item>,
): Promise<Item | undefined> {
  const room = buildRow('room', { lengthFt: 12, widthFt: 10 });
  const project = buildRow('project', projectFields);
  const item = buildRow('item', {
    projectId: project.id,
    roomId: room.id,
    calcKind: 'flooring',
    quantity: 132,
    unit: 'sq ft',
    ...itemFields,
  });
  const { result, device } = await renderHookWithHome(() => useUnitsChange(TEST_HOME_ID), {
    rows: { room: [room], project: [project], item: [item] },
  });
  await act(() => result.current('metric'));
  return device.reader.getRow('item', item.id);
}

test('converts a calculated quantity', async () => {
  expect(await changeToMetric({}, {})).toMatchObject({ quantity: 12.26, unit: 'm²' });
});

test('keeps an ordered quantity in its own unit', async () => {
  expect(await changeToMetric({}, { status: 'ordered' })).toMatchObject({
    quantity: 132,
    unit: 'sq ft',
  });
});

test('leaves a completed project alone', async () => {
  expect(await changeToMetric({ status: 'completed' }, {})).toMatchObject({
    quantity: 132,
    unit: 'sq ft',
  });
});
