import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import {
  canCompleteProject,
  computeCompletionSummary,
  reviewCompletion,
} from '../domain/completionReview';
import { deriveEntryId } from '../domain/recordSources';

const TODAY = '2027-01-11';
const PROJECT = buildRow('project', { id: 'project', status: 'active', plannedDurationDays: 8 });
const DONE_PHASE = buildRow('phase', { status: 'done' });

it.each([
  ['done', true],
  ['in_progress', false],
] as const)('with a last phase that is %s, completion is allowed: %s', (status, isAllowed) => {
  const reader = createHomeReader({ phase: [DONE_PHASE, buildRow('phase', { status })] });

  expect(canCompleteProject(reader, PROJECT)).toBe(isAllowed);
});

it('counts what was spent or is owed as the cost, but no unordered estimate', () => {
  const reader = createHomeReader({
    item: [buildRow('item', { actualCost: 200_000 }), buildRow('item', { estCost: 999_000 })],
    expense: [buildRow('expense', { amount: 50_000 })],
  });

  expect(computeCompletionSummary(reader, PROJECT, TODAY)).toMatchObject({
    cost: 250_000,
    stillToPay: 200_000,
  });
});

it('counts the days between phases in the time taken', () => {
  const laterPhase = buildRow('phase', { order: 1, durationDays: 3, lagDays: 2 });
  const reader = createHomeReader({ phase: [DONE_PHASE, laterPhase] });

  expect(computeCompletionSummary(reader, PROJECT, TODAY)).toMatchObject({
    dayCount: 10,
    plannedDayCount: 8,
  });
});

it('ends the time taken on the day of an early completion', () => {
  const reader = createHomeReader({ phase: [DONE_PHASE] });
  const project = { ...PROJECT, startDate: '2027-01-09' };

  expect(computeCompletionSummary(reader, project, TODAY).dayCount).toBe(3);
});

it('counts open to-dos and undelivered items', () => {
  const reader = createHomeReader({
    task: [buildRow('task'), buildRow('task', { done: true })],
    item: [buildRow('item', { status: 'shipped' }), buildRow('item', { status: 'delivered' })],
  });

  expect(reviewCompletion(reader, PROJECT.id)).toMatchObject({
    openTaskCount: 1,
    undeliveredItemCount: 1,
  });
});

it('counts the items that get no entry', () => {
  const item = [buildRow('item'), buildRow('item', { status: 'installed' })];
  const reader = createHomeReader({ project: [PROJECT], item });

  expect(reviewCompletion(reader, PROJECT.id).omittedItemCount).toBe(1);
});

it('asks for the warranty of a bought appliance only', () => {
  const range = buildRow('item', { category: 'appliance', status: 'installed' });
  const item = [
    range,
    buildRow('item', { category: 'appliance' }),
    buildRow('item', { category: 'lumber', status: 'installed' }),
  ];

  expect(reviewCompletion(createHomeReader({ item }), PROJECT.id).warrantyItems).toEqual([range]);
});

it('asks nothing about an item that is already in Records', () => {
  const paint = buildRow('item', { category: 'paint' });
  const entry = buildRow('recordEntry', { id: deriveEntryId(PROJECT.id, paint.id) });
  const reader = createHomeReader({ item: [paint], recordEntry: [entry] });

  expect(reviewCompletion(reader, PROJECT.id).paintItems).toEqual([]);
});
