import fc from 'fast-check';

import {
  computeSchedule,
  countDaysLate,
  createOrderTimingLookup,
  findPhase,
  MAX_DURATION_DAYS,
  type Schedule,
} from '@/features/schedule';
import { addDays } from '@/shared/domain/calendarDate';

import { computeForecast, computeRevisedSchedule } from '../domain/forecast';
import { listItemDelays } from '../domain/itemDelay';
import { summarizeSupply, type ForecastItem } from '../domain/phaseSupply';
import { findRemovableLag } from '../domain/removableLag';
import { createItem, createSchedule } from './fixtures';

const TODAY = '2028-02-20';
const SETTINGS = { seed: 20270111, numRuns: 1000 };

const date = fc.integer({ min: -500, max: 120 }).map(offset => addDays(TODAY, offset));

function createPhasesArbitrary(status: fc.Arbitrary<string>) {
  return fc.array(
    fc.record({
      durationDays: fc.integer({ min: 1, max: 30 }),
      lagDays: fc.oneof(fc.constant(0), fc.nat(20)),
      status,
    }),
    { minLength: 1, maxLength: 6 },
  );
}

const schedules = fc
  .tuple(
    date,
    fc.oneof(
      createPhasesArbitrary(fc.constant('pending')),
      createPhasesArbitrary(fc.constantFrom('pending', 'in_progress', 'done')),
    ),
  )
  .map(([startDate, phases]) => createSchedule(startDate, phases));

const itemLists = fc.array(
  fc
    .record({
      phaseId: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f', null),
      status: fc.constantFrom('to_order', 'ordered', 'shipped', 'delivered', 'installed'),
      leadTimeDays: fc.option(fc.nat(90)),
      orderDate: fc.option(date),
      deliveryEstimate: fc.option(date),
      isBlocking: fc.boolean(),
    })
    .map(createItem),
  { maxLength: 12 },
);

function checkProperty(assertion: (planned: Schedule, items: ForecastItem[]) => void): void {
  fc.assert(fc.property(schedules, itemLists, assertion), SETTINGS);
}

function forecastSchedule(schedule: Schedule, items: ForecastItem[]) {
  return computeForecast(schedule, summarizeSupply(items, TODAY), TODAY);
}

/** Derives the dates again from the inputs that would be stored. */
function applyForecast(planned: Schedule, items: ForecastItem[]): Schedule {
  const revised = computeRevisedSchedule(planned, summarizeSupply(items, TODAY), TODAY);
  return computeSchedule(revised.startDate, revised.phases);
}

it('leaves no delay after applying', () => {
  checkProperty((planned, items) => {
    expect(forecastSchedule(applyForecast(planned, items), items).delays).toEqual([]);
  });
});

it('leaves no late blocking item in a pending phase after applying', () => {
  checkProperty((planned, items) => {
    const applied = applyForecast(planned, items);
    const getOrderTiming = createOrderTimingLookup(applied, TODAY);
    const lateItems = items
      .filter(item => item.isBlocking && findPhase(applied, item.phaseId)?.status === 'pending')
      .filter(item => countDaysLate(item, getOrderTiming(item)) > 0);

    expect(lateItems).toEqual([]);
  });
});

it('finishes on the forecast date after applying', () => {
  checkProperty((planned, items) => {
    expect(applyForecast(planned, items).finishDate).toBe(
      forecastSchedule(planned, items).schedule.finishDate,
    );
  });
});

it('stores only valid durations and lags', () => {
  checkProperty((planned, items) => {
    const invalidPhases = applyForecast(planned, items).phases.filter(
      ({ durationDays, lagDays }) =>
        durationDays < 1 || durationDays > MAX_DURATION_DAYS || lagDays < 0,
    );

    expect(invalidPhases).toEqual([]);
  });
});

it('never forecasts a finish in the past for an unfinished project', () => {
  checkProperty((planned, items) => {
    fc.pre(planned.phases.some(phase => phase.status !== 'done'));

    expect(forecastSchedule(planned, items).schedule.finishDate >= TODAY).toBe(true);
  });
});

it('makes no item late by removing a lag', () => {
  checkProperty((planned, items) => {
    const applied = applyForecast(planned, items);
    const lags = applied.phases.map(phase => ({ ...phase, deliveryLagDays: phase.lagDays }));
    const removable = findRemovableLag(applied, lags, summarizeSupply(items, TODAY), TODAY);

    expect(listItemDelays(removable?.schedule ?? applied, items, TODAY)).toEqual([]);
  });
});
