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
export { MAX_DURATION_DAYS, ORDER_BUFFER_DAYS, type DateRange } from './domain/scheduleDates';
export {
  countDaysInRange,
  getEarliestPhaseStart,
  setPhaseDates,
  setPhaseStart,
  setProjectStart,
} from './domain/scheduleEdits';
export { compareSchedules } from './domain/scheduleEffect';
export { useOrderTimingLookup, useSchedule } from './hooks/useSchedule';
export { buildDeliveryLagReset } from './application/buildPhaseChanges';
export { ScheduleIllustration } from './components/ScheduleIllustration';
export { ScheduleSummary } from './components/ScheduleSummary';
export { ScheduleTab, type ScheduleTabProps } from './components/ScheduleTab';
export type { PhaseAnnotation } from './components/timeline/PhaseRow';
export { PhaseTimeline, type PhaseAnnotations } from './components/timeline/PhaseTimeline';
export { useEffectDescription } from './hooks/useEffectDescription';
export { default as scheduleStrings } from './locales/en.json';
export { useScheduleEditor } from './hooks/useScheduleEditor';
