import { computeForecast, computeRevisedSchedule } from '../domain/forecast';
import { summarizeSupply } from '../domain/phaseSupply';
import { createItem, createSchedule, listStartDates } from './fixtures';

const TODAY = '2027-01-11';

// Phase a: Jan 10 to 14. Phase b: Jan 15 to 19. Phase c: Jan 20 to 24.
const started = createSchedule('2027-01-10', [{ status: 'in_progress' }, {}, {}]);
const noSupply = summarizeSupply([], TODAY);
const lateItem = createItem({ deliveryEstimate: '2027-01-19' });
const lateSupply = summarizeSupply([lateItem], TODAY);

describe('computeForecast', () => {
  it('keeps the plan when an item arrives on the day its phase starts', () => {
    const supply = summarizeSupply([createItem({ deliveryEstimate: '2027-01-15' })], TODAY);

    expect(computeForecast(started, supply, TODAY)).toMatchObject({
      schedule: started,
      delays: [],
    });
  });

  it('starts a phase when its last item arrives, and shifts later phases', () => {
    const { schedule } = computeForecast(started, lateSupply, TODAY);

    expect(listStartDates(schedule)).toEqual(['2027-01-10', '2027-01-19', '2027-01-24']);
  });

  it('names the item and the phase that it holds up', () => {
    expect(computeForecast(started, lateSupply, TODAY).mainDelay).toMatchObject({
      item: lateItem,
      phase: { id: 'b' },
      dayCount: 4,
    });
  });

  it('names the delay that sets the finish when there are several', () => {
    const laterItem = createItem({ id: 'later', phaseId: 'c', deliveryEstimate: '2027-01-30' });
    const supply = summarizeSupply([lateItem, laterItem], TODAY);

    expect(computeForecast(started, supply, TODAY).mainDelay).toMatchObject({ item: laterItem });
  });

  it('lets a later lag absorb the delay', () => {
    const lagged = createSchedule('2027-01-10', [{ status: 'in_progress' }, {}, { lagDays: 3 }]);

    expect(computeForecast(lagged, lateSupply, TODAY).finishShiftDays).toBe(1);
  });

  it('ignores an item that is not blocking', () => {
    const supply = summarizeSupply([{ ...lateItem, isBlocking: false }], TODAY);

    expect(computeForecast(started, supply, TODAY).delays).toEqual([]);
  });

  it('does not move a phase in progress for its items', () => {
    const supply = summarizeSupply([{ ...lateItem, phaseId: 'a' }], TODAY);

    expect(computeForecast(started, supply, TODAY).delays).toEqual([]);
  });

  it('ends a phase in progress no earlier than today', () => {
    const { schedule } = computeForecast(started, noSupply, '2027-01-16');

    expect(schedule.phases[0]).toMatchObject({ startDate: '2027-01-10', endDate: '2027-01-16' });
  });

  it('starts a pending phase no earlier than today', () => {
    const unstarted = createSchedule('2027-01-05', [{}]);

    expect(computeForecast(unstarted, noSupply, TODAY).schedule.startDate).toBe(TODAY);
  });

  it('leaves finished phases in the past', () => {
    const finished = createSchedule('2026-06-01', [{ status: 'done' }]);

    expect(computeForecast(finished, noSupply, TODAY).schedule).toEqual(finished);
  });
});

describe('computeRevisedSchedule', () => {
  it('moves the project start before work starts', () => {
    const planned = createSchedule('2027-01-12', [{}, {}]);

    expect(computeRevisedSchedule(planned, lateSupply, TODAY)).toMatchObject({
      startDate: '2027-01-14',
      phases: [{ lagDays: 0 }, { lagDays: 0 }],
    });
  });

  it('sets a lag after work starts', () => {
    expect(computeRevisedSchedule(started, lateSupply, TODAY)).toMatchObject({
      startDate: '2027-01-10',
      phases: [{ lagDays: 0 }, { lagDays: 4 }, { lagDays: 0 }],
    });
  });

  it('lengthens a phase that runs over', () => {
    expect(computeRevisedSchedule(started, noSupply, '2027-01-16').phases[0].durationDays).toBe(7);
  });
});
