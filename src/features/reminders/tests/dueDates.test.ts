import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildReminderCompletion, buildReminderEdit } from '../application/buildReminderChanges';
import {
  computeSnoozeDate,
  getDueDate,
  isSnoozed,
  listNotificationDates,
  sortByDueDate,
} from '../domain/dueDates';

const TODAY = '2027-01-11';

describe('completion', () => {
  const reminder = buildRow('reminder', {
    intervalDays: 90,
    nextDue: '2027-01-01',
    snoozedUntil: '2027-06-01',
  });
  const changes = buildReminderCompletion(reminder, TODAY);

  it('counts the next due date from the day of completion', () => {
    const reader = createHomeReader({ reminder: [reminder] }, changes);
    expect(reader.getRow('reminder', reminder.id)?.nextDue).toBe('2027-04-11');
  });

  it('ends a snooze', () => {
    const reader = createHomeReader({ reminder: [reminder] }, changes);
    expect(reader.getRow('reminder', reminder.id)?.snoozedUntil).toBeNull();
  });

  it('records one history entry when it is repeated on the same day', () => {
    const repeatedChanges = [...changes, ...buildReminderCompletion(reminder, TODAY)];
    const reader = createHomeReader({ reminder: [reminder] }, repeatedChanges);
    expect(reader.listRows('reminderCompletion')).toMatchObject([{ date: TODAY }]);
  });
});

describe('snooze', () => {
  it('postpones the due date', () => {
    expect(getDueDate({ nextDue: '2027-01-01', snoozedUntil: '2027-01-18' })).toBe('2027-01-18');
  });

  it('has no effect after another device completed the reminder', () => {
    expect(getDueDate({ nextDue: '2027-04-11', snoozedUntil: '2027-01-18' })).toBe('2027-04-11');
  });

  it('is over on its date', () => {
    expect(isSnoozed({ nextDue: '2027-01-01', snoozedUntil: TODAY }, TODAY)).toBe(false);
  });

  it.each([
    ['today when the reminder is overdue', '2027-01-01', '2027-01-18'],
    ['the due date when that is ahead', '2027-02-01', '2027-02-08'],
  ])('counts from %s', (_, nextDue, expected) => {
    expect(computeSnoozeDate({ nextDue, snoozedUntil: null }, TODAY, 7)).toBe(expected);
  });
});

describe('editing a snoozed reminder', () => {
  const reminder = buildRow('reminder', { nextDue: '2027-01-01', snoozedUntil: '2027-01-18' });
  const values = { title: reminder.title, intervalDays: 90, nextDue: '2027-01-18' };

  it('writes only the title after a rename', () => {
    const change = buildReminderEdit(reminder, { ...values, title: 'Renamed' });
    expect(change).toHaveProperty('fields', { title: 'Renamed' });
  });

  it('ends the snooze when the date changes', () => {
    const change = buildReminderEdit(reminder, { ...values, nextDue: '2027-01-12' });
    expect(change).toHaveProperty('fields', { nextDue: '2027-01-12', snoozedUntil: null });
  });
});

it('sorts reminders by due date, snoozes included', () => {
  const reminders = [
    buildRow('reminder', { title: 'Snoozed', nextDue: '2027-01-01', snoozedUntil: '2027-03-01' }),
    buildRow('reminder', { title: 'February', nextDue: '2027-02-01' }),
  ];
  expect(sortByDueDate(reminders).map(({ title }) => title)).toEqual(['February', 'Snoozed']);
});

it.each([
  ['2027-01-20', ['2027-01-20', '2027-01-27']],
  ['2027-01-11', ['2027-01-11', '2027-01-18']],
  ['2027-01-01', ['2027-01-15', '2027-01-22']],
])('notifies of a reminder due on %s on %j', (nextDue, expected) => {
  expect(listNotificationDates({ nextDue, snoozedUntil: null }, TODAY)).toEqual(expected);
});
