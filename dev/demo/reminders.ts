import { addDays } from '@/shared/domain/calendarDate';
import { createRow, type Change } from '@/shared/domain/changes';

import type { DemoContext } from './context';

/** `completionDays` are relative to today, oldest first. */
const REMINDERS = [
  {
    suggestionId: 'furnaceFilter',
    title: 'Change furnace filter',
    intervalDays: 90,
    completionDays: [-274, -178, -86],
  },
  {
    suggestionId: 'alarmTest',
    title: 'Test smoke and CO alarms',
    intervalDays: 30,
    completionDays: [-49, -17],
  },
  { suggestionId: 'gutters', title: 'Clear the gutters', intervalDays: 180, completionDays: [-62] },
  {
    suggestionId: 'waterHeater',
    title: 'Flush water heater',
    intervalDays: 365,
    completionDays: [-210],
  },
];

export function buildChanges({ getId, today }: DemoContext): Change[] {
  return REMINDERS.flatMap(({ completionDays, ...fields }) => {
    const key = `reminder.${fields.suggestionId}`;
    const reminderId = getId(key);
    const nextDue = addDays(today, Math.max(...completionDays) + fields.intervalDays);
    return [
      createRow('reminder', reminderId, { ...fields, nextDue }),
      ...completionDays.map(day =>
        createRow('reminderCompletion', getId(`${key}.${day}`), {
          reminderId,
          date: addDays(today, day),
        }),
      ),
    ];
  });
}
