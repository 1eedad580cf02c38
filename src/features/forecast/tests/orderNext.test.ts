import type { Item, Phase, Project } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { listOrderNext } from '../domain/orderNext';

const TODAY = '2027-01-11';

interface Overrides {
  project?: Partial<Project>;
  firstPhase?: Partial<Phase>;
  lastPhase?: Partial<Phase>;
}

/** The items' phase starts on Jan 31, so a lead time of 17 days is due today. */
function listEntries(items: Partial<Item>[], overrides: Overrides = {}) {
  const reader = createHomeReader({
    project: [
      buildRow('project', { id: 'project', startDate: '2027-01-31', ...overrides.project }),
    ],
    phase: [
      buildRow('phase', { id: 'first', ...overrides.firstPhase }),
      buildRow('phase', { order: 1, ...overrides.lastPhase }),
    ],
    item: items.map(fields => buildRow('item', { phaseId: 'first', ...fields })),
  });
  return listOrderNext(reader, TODAY);
}

it('lists late items and those due within 14 days, earliest first', () => {
  const entries = listEntries([2, 3, 17, 20].map(leadTimeDays => ({ leadTimeDays })));

  expect(entries.map(entry => entry.timing.daysUntilOrderBy)).toEqual([-3, 0, 14]);
});

it('omits items that are already ordered', () => {
  expect(listEntries([{ leadTimeDays: 17, status: 'ordered' }])).toEqual([]);
});

it('omits archived projects', () => {
  expect(listEntries([{ leadTimeDays: 17 }], { project: { status: 'archived' } })).toEqual([]);
});

describe('the cost of waiting', () => {
  it('is the days by which a late item moves the finish', () => {
    const [entry] = listEntries([{ leadTimeDays: 20 }]);

    expect(entry.waitingCost).toEqual({ kind: 'finishDelay', dayCount: 3 });
  });

  it('starts only after later lags are used up', () => {
    const [entry] = listEntries([{ leadTimeDays: 20 }], { lastPhase: { lagDays: 5 } });

    expect(entry.waitingCost).toEqual({ kind: 'deadline', lastSafeDate: '2027-01-13' });
  });

  it('is none for an item that is not blocking', () => {
    const [entry] = listEntries([{ leadTimeDays: 20, isBlocking: false }]);

    expect(entry.waitingCost.kind).toBe('notBlocking');
  });

  it('is not forecast once the phase has started', () => {
    const [entry] = listEntries([{ leadTimeDays: 20 }], { firstPhase: { status: 'in_progress' } });

    expect(entry.waitingCost.kind).toBe('phaseStarted');
  });
});
