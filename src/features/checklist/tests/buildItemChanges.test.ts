import type { Change } from '@/shared/domain/changes';
import type { Item } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import {
  buildItemCategoryChange,
  buildItemCreation,
  buildItemRoomChange,
  buildItemStatusChange,
} from '../application/buildItemChanges';

const TODAY = '2026-10-01';

function editItem(fields: Partial<Item>, buildChange: (item: Item) => Change): Item | undefined {
  const item = buildRow('item', fields);
  const rows = { project: [buildRow('project', { id: 'project' })], item: [item] };
  return createHomeReader(rows, [buildChange(item)]).getRow('item', item.id);
}

describe('buildItemCreation', () => {
  it('marks an item in the appliance category as an appliance', () => {
    const fields = { projectId: 'project', name: 'Range', category: 'appliance' } as const;

    expect(buildItemCreation('id', fields)).toMatchObject({ fields: { isAppliance: true } });
  });
});

describe('buildItemStatusChange', () => {
  it('records today as the order date', () => {
    const edited = editItem({}, item => buildItemStatusChange(item, 'ordered', TODAY));

    expect(edited).toMatchObject({ status: 'ordered', orderDate: TODAY });
  });

  it('writes the calculated quantity that was ordered', () => {
    const item = buildRow('item', { calcKind: 'flooring', quantity: 132, unit: 'sq ft' });

    expect(buildItemStatusChange(item, 'ordered', TODAY)).toMatchObject({
      fields: { quantity: 132, unit: 'sq ft' },
    });
  });

  it('keeps an existing order date', () => {
    const edited = editItem({ status: 'ordered', orderDate: '2026-09-01' }, item =>
      buildItemStatusChange(item, 'shipped', TODAY),
    );

    expect(edited?.orderDate).toBe('2026-09-01');
  });

  it('clears the order date on a return to to_order', () => {
    const edited = editItem({ status: 'ordered', orderDate: '2026-09-01' }, item =>
      buildItemStatusChange(item, 'to_order', TODAY),
    );

    expect(edited?.orderDate).toBeNull();
  });

  it('clears the delivery estimate on a return to to_order', () => {
    const edited = editItem({ status: 'shipped', deliveryEstimate: '2026-09-20' }, item =>
      buildItemStatusChange(item, 'to_order', TODAY),
    );

    expect(edited?.deliveryEstimate).toBeNull();
  });
});

describe('buildItemCategoryChange', () => {
  it('keeps a lead time override', () => {
    const edited = editItem({ leadTimeDays: 30 }, item => buildItemCategoryChange(item, 'tile'));

    expect(edited).toMatchObject({ category: 'tile', leadTimeDays: 30 });
  });
});

describe('buildItemRoomChange', () => {
  const room = buildRow('room', { lengthFt: 12, widthFt: 10 });
  const flooring = { calcKind: 'flooring', quantity: 50, unit: 'sq ft' } as const;
  const moveToRoom = (item: Item): Change => buildItemRoomChange(item, room, 'imperial');

  it('recalculates the quantity for the new room', () => {
    expect(editItem(flooring, moveToRoom)).toMatchObject({ roomId: room.id, quantity: 132 });
  });

  it('keeps a typed quantity', () => {
    expect(editItem({ ...flooring, isQuantityManual: true }, moveToRoom)?.quantity).toBe(50);
  });

  it('keeps an ordered quantity', () => {
    expect(editItem({ ...flooring, status: 'ordered' }, moveToRoom)?.quantity).toBe(50);
  });
});
