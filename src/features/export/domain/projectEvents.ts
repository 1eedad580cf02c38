import type { TFunction } from 'i18next';

import { createOrderTimingLookup, readSchedule } from '@/features/schedule';
import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import type { AllDayEvent } from './icalendar';

/** Lists an event for each phase, and for the order-by date of each item still to order. */
export function listProjectEvents(
  reader: HomeReader,
  project: Project,
  today: CalendarDate,
  t: TFunction<'export'>,
): AllDayEvent[] {
  const schedule = readSchedule(reader, project);
  const getOrderTiming = createOrderTimingLookup(schedule, today);

  const phaseEvents = schedule.phases.map(phase => ({
    id: phase.id,
    title: t('calendar.phaseTitle', { phase: phase.name, project: project.name }),
    description: t('calendar.phaseDescription', { project: project.name }),
    firstDay: phase.startDate,
    lastDay: phase.endDate,
  }));
  const orderEvents = reader.listRowsBy('item', 'projectId', project.id).flatMap(item => {
    const timing = item.status === 'to_order' && getOrderTiming(item);
    if (!timing) return [];
    return {
      id: item.id,
      title: t('calendar.orderTitle', { item: item.name }),
      description: t('calendar.orderDescription', {
        phase: timing.phase.name,
        project: project.name,
        count: timing.leadTimeDays,
      }),
      firstDay: timing.orderByDate,
      lastDay: timing.orderByDate,
    };
  });
  return [...phaseEvents, ...orderEvents];
}
