export { buildScheduleChanges } from './application/buildScheduleChanges';
export { DEFAULT_LEAD_TIME_DAYS, getLeadTimeDays } from './domain/leadTimes';
export {
  computeEarliestFeasibleStart,
  countDaysLate,
  createOrderTimingLookup,
  type OrderTiming,
  type OrderTimingLookup,
} from './domain/orderDates';
export { isProjectOpen, readSchedule } from './domain/projectSchedule';
export {
  computeSchedule,
  findPhase,
  hasWorkStarted,
  sortPhases,
  type DatedPhase,
  type PhaseInput,
  type Schedule,
} from './domain/schedule';
export {
  computeOrderByDate,
  computePhaseDates,
  MAX_DURATION_DAYS,
  ORDER_BUFFER_DAYS,
  type DateRange,
} from './domain/scheduleDates';
export {
  countDaysInRange,
  getEarliestPhaseStart,
  setPhaseDates,
  setPhaseStart,
  setProjectStart,
} from './domain/scheduleEdits';
export { compareSchedules, type ScheduleEffect } from './domain/scheduleEffect';
export { useOrderTimingLookup, useSchedule } from './hooks/useSchedule';
