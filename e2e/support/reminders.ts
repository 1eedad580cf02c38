import type { CalendarDate } from '@/shared/domain/calendarDate';
import { createRow } from '@/shared/domain/changes';

import { createUser, type TestUser } from './users';

/** Creates a free user with the daily reminder "Water the lawn", which has the key `reminder`. */
export async function createUserWithReminder(nextDue: CalendarDate): Promise<TestUser> {
  const user = await createUser({ plan: 'free' });
  await user.home.commit([
    createRow('reminder', user.getId('reminder'), {
      title: 'Water the lawn',
      intervalDays: 1,
      nextDue,
    }),
  ]);
  return user;
}
