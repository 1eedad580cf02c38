import {
  countDaysInRange,
  hasWorkStarted,
  MAX_DURATION_DAYS,
  setProjectStart,
  type DatedPhase,
  type DateRange,
  type Schedule,
} from '@/features/schedule';
import {
  addDays,
  countDaysBetween,
  getLaterDate,
  type CalendarDate,
} from '@/shared/domain/calendarDate';

import { toItemDelay, type ItemDelay } from './itemDelay';
import type { ItemArrival, SupplyByPhaseId } from './phaseSupply';

export interface PhaseDelay {
  /** `unstarted`: still pending after its start date. `overrun`: in progress after its end date. */
  readonly kind: 'unstarted' | 'overrun';
  /** The phase with its planned dates. */
  readonly phase: DatedPhase;
  readonly dayCount: number;
}

export type Delay = ItemDelay | PhaseDelay;

export interface Forecast {
  /** The expected dates, with the durations and lags that produce them. */
  readonly schedule: Schedule;
  /** Why phases move, in phase sequence. A phase that only follows an earlier one has no entry. */
  readonly delays: readonly Delay[];
  /** The last of `delays`. When the finish moves, this one sets the new date. */
  readonly mainDelay: Delay | null;
  readonly finishShiftDays: number;
}

interface PhaseForecast extends DateRange {
  readonly delay: Delay | null;
}

function forecastFixedDuration(phase: DatedPhase, startDate: CalendarDate): PhaseForecast {
  return { startDate, endDate: addDays(startDate, phase.durationDays - 1), delay: null };
}

function forecastPendingPhase(
  phase: DatedPhase,
  earliestStart: CalendarDate,
  lastArrival: ItemArrival | null,
  today: CalendarDate,
): PhaseForecast {
  if (lastArrival && lastArrival.arrival.date > earliestStart) {
    const delay = toItemDelay(phase, lastArrival);
    return { ...forecastFixedDuration(phase, lastArrival.arrival.date), delay };
  }
  if (today > earliestStart) {
    const dayCount = countDaysBetween(phase.startDate, today);
    return {
      ...forecastFixedDuration(phase, today),
      delay: { kind: 'unstarted', phase, dayCount },
    };
  }
  return forecastFixedDuration(phase, earliestStart);
}

function forecastPhaseInProgress(
  phase: DatedPhase,
  earliestStart: CalendarDate,
  today: CalendarDate,
): PhaseForecast {
  const planned = forecastFixedDuration(phase, earliestStart);
  if (planned.endDate >= today) {
    return planned;
  }
  return {
    // The start moves only if ending today would exceed MAX_DURATION_DAYS.
    startDate: getLaterDate(earliestStart, addDays(today, 1 - MAX_DURATION_DAYS)),
    endDate: today,
    delay: { kind: 'overrun', phase, dayCount: countDaysBetween(phase.endDate, today) },
  };
}

function forecastPhase(
  phase: DatedPhase,
  earliestStart: CalendarDate,
  supply: SupplyByPhaseId,
  today: CalendarDate,
): PhaseForecast {
  switch (phase.status) {
    case 'pending':
      return forecastPendingPhase(
        phase,
        earliestStart,
        supply.get(phase.id)?.lastArrival ?? null,
        today,
      );
    case 'in_progress':
      return forecastPhaseInProgress(phase, earliestStart, today);
    case 'done':
      return forecastFixedDuration(phase, earliestStart);
  }
}

/** No phase starts before its planned date or overlaps the previous one, so lags absorb delay. */
export function computeForecast(
  planned: Schedule,
  supply: SupplyByPhaseId,
  today: CalendarDate,
): Forecast {
  const phases: DatedPhase[] = [];
  const delays: Delay[] = [];
  for (const phase of planned.phases) {
    const previous = phases[phases.length - 1];
    const dayAfterPrevious = previous ? addDays(previous.endDate, 1) : phase.startDate;
    const earliestStart = getLaterDate(phase.startDate, dayAfterPrevious);
    const { delay, ...range } = forecastPhase(phase, earliestStart, supply, today);
    phases.push({
      ...phase,
      ...range,
      durationDays: countDaysInRange(range),
      lagDays: previous ? countDaysBetween(dayAfterPrevious, range.startDate) : phase.lagDays,
    });
    if (delay) {
      delays.push(delay);
    }
  }
  const startDate = phases[0]?.startDate ?? planned.startDate;
  const finishDate = phases[phases.length - 1]?.endDate ?? planned.finishDate;
  return {
    schedule: { startDate, finishDate, phases },
    delays,
    mainDelay: delays[delays.length - 1] ?? null,
    finishShiftDays: countDaysBetween(planned.finishDate, finishDate),
  };
}

/**
 * Returns the schedule that applying the forecast stores; it finishes on the forecast's date.
 * Before work starts the whole project moves, so that no gap opens between phases.
 */
export function computeRevisedSchedule(
  planned: Schedule,
  supply: SupplyByPhaseId,
  today: CalendarDate,
): Schedule {
  const forecast = computeForecast(planned, supply, today);
  if (hasWorkStarted(planned)) {
    return forecast.schedule;
  }
  const postponed = setProjectStart(planned, addDays(planned.startDate, forecast.finishShiftDays));
  return computeForecast(postponed, supply, today).schedule;
}
