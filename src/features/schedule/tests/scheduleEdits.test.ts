import { getCorrectedDuration } from '../domain/phaseStatus';
import {
  insertPhase,
  removePhase,
  setPhaseDates,
  setPhaseDuration,
  setPhaseStart,
} from '../domain/scheduleEdits';
import { compareSchedules } from '../domain/scheduleEffect';
import { createSchedule, listStartDates } from './fixtures';

const schedule = createSchedule('2027-01-01', [{}, {}, {}]);

describe('setPhaseDuration', () => {
  it('shifts every later phase', () => {
    expect(listStartDates(setPhaseDuration(schedule, 'a', 10))).toEqual([
      '2027-01-01',
      '2027-01-11',
      '2027-01-16',
    ]);
  });

  it.each([
    [0, 1],
    [366, 365],
  ])('clamps %i days to %i', (durationDays, expected) => {
    expect(setPhaseDuration(schedule, 'a', durationDays).phases[0].durationDays).toBe(expected);
  });
});

describe('setPhaseStart', () => {
  it('moves the project start for the first phase', () => {
    expect(setPhaseStart(schedule, 'a', '2026-12-20').startDate).toBe('2026-12-20');
  });

  it('sets the lag of a later phase', () => {
    expect(setPhaseStart(schedule, 'b', '2027-01-09').phases[1].lagDays).toBe(3);
  });

  it('never overlaps the previous phase', () => {
    expect(setPhaseStart(schedule, 'b', '2027-01-02').phases[1].startDate).toBe('2027-01-06');
  });
});

describe('setPhaseDates', () => {
  it('gives the phase exactly those dates and shifts the next one', () => {
    const edited = setPhaseDates(schedule, 'b', { startDate: '2027-01-08', endDate: '2027-01-20' });

    expect(edited?.phases.slice(1)).toMatchObject([
      { startDate: '2027-01-08', endDate: '2027-01-20' },
      { startDate: '2027-01-21' },
    ]);
  });

  it.each([
    ['overlaps the previous phase', '2027-01-05', '2027-01-10'],
    ['ends before it starts', '2027-01-10', '2027-01-09'],
    ['exceeds 365 days', '2027-01-10', '2028-01-10'],
  ])('returns null for a range that %s', (_, startDate, endDate) => {
    expect(setPhaseDates(schedule, 'b', { startDate, endDate })).toBeNull();
  });
});

describe('insertPhase', () => {
  it('moves an existing phase to the index', () => {
    const { phases } = insertPhase(schedule, schedule.phases[2], 0);

    expect(phases.map(phase => phase.id)).toEqual(['c', 'a', 'b']);
  });

  it('adds a new phase at the index', () => {
    const { phases } = insertPhase(schedule, { ...schedule.phases[0], id: 'new' }, 1);

    expect(phases.map(phase => phase.id)).toEqual(['a', 'new', 'b', 'c']);
  });
});

describe('removePhase', () => {
  it('closes the gap', () => {
    expect(listStartDates(removePhase(schedule, 'b'))).toEqual(['2027-01-01', '2027-01-06']);
  });
});

describe('compareSchedules', () => {
  const lengthened = setPhaseDuration(schedule, 'a', 7);

  it('reports how far the finish moves', () => {
    expect(compareSchedules(schedule, lengthened, [])).toMatchObject({
      finishDate: '2027-01-17',
      finishShiftDays: 2,
    });
  });

  it('counts only unordered items whose phase start moves', () => {
    const items = [
      { phaseId: 'a', status: 'to_order' },
      { phaseId: 'b', status: 'to_order' },
      { phaseId: 'c', status: 'ordered' },
    ] as const;

    expect(compareSchedules(schedule, lengthened, items).movedOrderDateCount).toBe(1);
  });

  it('lists the finished phases that move', () => {
    const started = createSchedule('2027-01-01', [{ status: 'done' }, { status: 'done' }, {}]);
    const effect = compareSchedules(started, setPhaseDuration(started, 'a', 7), []);

    expect(effect.movedDonePhases.map(phase => phase.id)).toEqual(['b']);
  });
});

describe('getCorrectedDuration', () => {
  it.each([
    ['early', '2027-01-03', 3],
    ['late', '2027-01-08', 8],
    ['on time', '2027-01-05', null],
    ['before its start', '2026-12-31', null],
  ])('for a phase finished %s (%s) is %s', (_, today, expected) => {
    expect(getCorrectedDuration(schedule.phases[0], today)).toBe(expected);
  });
});
