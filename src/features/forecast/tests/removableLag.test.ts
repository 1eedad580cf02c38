import { summarizeSupply } from '../domain/phaseSupply';
import { findRemovableLag } from '../domain/removableLag';
import { createItem, createSchedule } from './fixtures';

const TODAY = '2027-01-11';

// Phase b could start on Jan 15, and waits until Jan 19. Phase c starts on Jan 24.
const schedule = createSchedule('2027-01-10', [{ status: 'in_progress' }, { lagDays: 4 }, {}]);

function findDayCount(items: ReturnType<typeof createItem>[], deliveryLagDays = 4) {
  const lags = [{ id: 'b', lagDays: 4, deliveryLagDays }];
  return findRemovableLag(schedule, lags, summarizeSupply(items, TODAY), TODAY)?.dayCount;
}

it('offers nothing while the item still needs the lag', () => {
  expect(findDayCount([createItem({ deliveryEstimate: '2027-01-19' })])).toBeUndefined();
});

it('offers the days by which the estimate improved', () => {
  expect(findDayCount([createItem({ deliveryEstimate: '2027-01-17' })])).toBe(2);
});

it('offers the whole lag once the item is delivered', () => {
  expect(findDayCount([createItem({ status: 'delivered' })])).toBe(4);
});

it('keeps the days that an item of a later phase needs', () => {
  expect(findDayCount([createItem({ phaseId: 'c', deliveryEstimate: '2027-01-23' })])).toBe(1);
});

it('never offers a lag that the user set', () => {
  expect(findDayCount([createItem({ status: 'delivered' })], 0)).toBeUndefined();
});
