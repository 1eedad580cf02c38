import { computeProjectCosts } from '@/features/budget';
import { isInTransit } from '@/features/checklist';
import { countDaysInRange, isProjectOpen, readSchedule } from '@/features/schedule';
import { toCalendarDate, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Item, ItemCategory, Project } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { Milliunits } from '@/shared/domain/money';

import { deriveEntryId, shouldRecordItem } from './recordSources';

const WARRANTED_CATEGORIES: readonly ItemCategory[] = [
  'appliance',
  'cabinetry',
  'countertop',
  'fixture',
  'flooring',
];

export interface CompletionSummary {
  /** Spent plus still to pay. The estimates of items that were never ordered do not count. */
  cost: Milliunits;
  stillToPay: Milliunits;
  /** Null without a budget. */
  budget: Milliunits | null;
  dayCount: number;
  plannedDayCount: number | null;
}

export interface CompletionReview {
  openTaskCount: number;
  undeliveredItemCount: number;
  /** Items that were only planned, and get no entry. */
  omittedItemCount: number;
  /** These two lists hold the items to ask about, with or without an answer. */
  paintItems: Item[];
  warrantyItems: Item[];
}

export function countUnfinishedPhases(reader: HomeReader, projectId: string): number {
  const phases = reader.listRowsBy('phase', 'projectId', projectId);
  return phases.filter(phase => phase.status !== 'done').length;
}

export function canCompleteProject(reader: HomeReader, project: Project): boolean {
  return isProjectOpen(project) && countUnfinishedPhases(reader, project.id) === 0;
}

/** The work ends on the schedule's finish date, or on the day of completion if that is earlier. */
export function computeCompletionSummary(
  reader: HomeReader,
  project: Project,
  today: CalendarDate,
): CompletionSummary {
  const { spent, stillToPay } = computeProjectCosts(reader, project.id);
  const { startDate, finishDate } = readSchedule(reader, project);
  const completionDate = project.completedAt ? toCalendarDate(project.completedAt) : today;
  const isEarly = startDate <= completionDate && completionDate < finishDate;
  return {
    cost: spent + stillToPay,
    stillToPay,
    budget: project.budgetTotal || null,
    dayCount: countDaysInRange({ startDate, endDate: isEarly ? completionDate : finishDate }),
    plannedDayCount: project.plannedDurationDays || null,
  };
}

export function reviewCompletion(reader: HomeReader, projectId: string): CompletionReview {
  const items = reader.listRowsBy('item', 'projectId', projectId);
  const tasks = reader.listRowsBy('task', 'projectId', projectId);
  // Completion never overwrites an entry, so an answer for a recorded item would go nowhere.
  const unrecordedItems = items
    .filter(item => !reader.getRow('recordEntry', deriveEntryId(projectId, item.id)))
    .sort((first, second) => first.name.localeCompare(second.name));
  return {
    openTaskCount: tasks.filter(task => !task.done).length,
    undeliveredItemCount: items.filter(isInTransit).length,
    omittedItemCount: unrecordedItems.filter(item => !shouldRecordItem(reader, item)).length,
    paintItems: unrecordedItems.filter(item => item.category === 'paint'),
    warrantyItems: unrecordedItems.filter(
      item =>
        (item.isAppliance || WARRANTED_CATEGORIES.includes(item.category)) &&
        shouldRecordItem(reader, item),
    ),
  };
}
