import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { listDigests, type Digest } from '../domain/digest';

const project = buildRow('project', { id: 'project', startDate: '2026-10-20' });
const phase = buildRow('phase');
// Its order-by date is October 10.
const sink = buildRow('item', { name: 'Sink', phaseId: phase.id, leadTimeDays: 7 });
const PAYMENT_ROWS = {
  laborEntry: [buildRow('laborEntry', { id: 'laborEntry', name: 'Tiling' })],
  laborPayment: [buildRow('laborPayment', { amount: 1000, dueDate: '2026-10-11' })],
};

function listDigestsFrom(today: string, dayCount: number, rows: EntityRows): Digest[] {
  const reader = createHomeReader({ project: [project], phase: [phase], ...rows });
  return listDigests(reader, today, dayCount);
}

describe('listDigests', () => {
  it('starts two days before an order-by date and repeats while it is late', () => {
    const dates = listDigestsFrom('2026-10-06', 6, { item: [sink] }).map(({ date }) => date);

    expect(dates).toEqual(['2026-10-08', '2026-10-09', '2026-10-10', '2026-10-11']);
  });

  it('names the most urgent item first', () => {
    const cabinets = buildRow('item', { name: 'Cabinets', phaseId: phase.id, leadTimeDays: 56 });

    const [digest] = listDigestsFrom('2026-10-10', 1, { item: [sink, cabinets] });

    expect(digest?.orders).toEqual(['Cabinets', 'Sink']);
  });

  it('omits an ordered item', () => {
    expect(listDigestsFrom('2026-10-10', 1, { item: [{ ...sink, status: 'ordered' }] })).toEqual(
      [],
    );
  });

  it('omits an archived project', () => {
    const rows: EntityRows = { project: [{ ...project, status: 'archived' }], item: [sink] };

    expect(listDigestsFrom('2026-10-10', 1, rows)).toEqual([]);
  });

  it('names a labor payment that is due', () => {
    const [digest] = listDigestsFrom('2026-10-10', 1, PAYMENT_ROWS);

    expect(digest?.payments).toEqual(['Tiling']);
  });

  it('omits the orders of a read-only project', () => {
    const reader = createHomeReader({ project: [project], phase: [phase], item: [sink] });
    const limits = { canUseBudget: false, readOnlyProjectIds: [project.id] };

    expect(listDigests(reader, '2026-10-10', 1, limits)).toEqual([]);
  });

  it('omits the payments of a read-only budget', () => {
    const reader = createHomeReader({ project: [project], ...PAYMENT_ROWS });
    const limits = { canUseBudget: false, readOnlyProjectIds: [] };

    expect(listDigests(reader, '2026-10-10', 1, limits)).toEqual([]);
  });
});
