import { addDays, type CalendarDate } from '@/shared/domain/calendarDate';
import type { Task } from '@/shared/domain/entities';

import { compareByUrgency } from './todoTree';

const DUE_WINDOW_DAYS = 7;

export function isTodoOverdue(task: Task, today: CalendarDate): boolean {
  return !task.done && task.dueDate !== null && task.dueDate < today;
}

/** Lists the open tasks that are overdue or due in the `DUE_WINDOW_DAYS` that start `today`. */
export function listDueTodos(tasks: readonly Task[], today: CalendarDate): Task[] {
  const windowEnd = addDays(today, DUE_WINDOW_DAYS);
  return tasks
    .filter(task => !task.done && task.dueDate !== null && task.dueDate < windowEnd)
    .sort(compareByUrgency);
}
