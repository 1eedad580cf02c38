import { addDays, toCalendarDate } from '@/shared/domain/calendarDate';
import { createRow, updateRow } from '@/shared/domain/changes';

import type { Scene, SceneContext } from '../support/scene';
import type { TestUser } from '../support/users';

function addDueNotices({ home, getId }: TestUser): Promise<void> {
  const today = toCalendarDate(Date.now());
  return home.commit([
    updateRow('reminder', getId('reminder.alarmTest'), { nextDue: addDays(today, -3) }),
    createRow('recordEntry', getId('dehumidifier'), {
      kind: 'purchase',
      name: 'Dehumidifier',
      warrantyUntil: addDays(today, 20),
    }),
  ]);
}

async function openReminders({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: 'See all reminders' }).click();
  await page.getByRole('heading', { name: 'Coming up' }).waitFor();
}

async function openDetail(context: SceneContext): Promise<void> {
  await context.page.getByRole('button', { name: /^Change furnace filter/ }).click();
  await context.page.getByRole('heading', { name: 'History' }).waitFor();
}

async function openEmptyList({ page }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: /^Set up service reminders/ }).click();
  await page.getByRole('heading', { name: 'Common jobs' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, prepare: addDueNotices, open: openReminders },
  {
    name: 'suggestions',
    settings: { notificationPermission: 'denied' },
    async open(context) {
      await openReminders(context);
      await context.page.getByText('Usually every 180 days').first().scrollIntoViewIfNeeded();
    },
  },
  { name: 'empty', user: { home: 'empty' }, open: openEmptyList },
  {
    name: 'new',
    user: { home: 'empty' },
    async open(context) {
      await openEmptyList(context);
      await context.page.getByRole('button', { name: /^Clear the gutters/ }).click();
    },
  },
  { name: 'detail', isMain: true, open: openDetail },
  {
    name: 'snooze',
    async open(context) {
      await openDetail(context);
      await context.page.getByRole('button', { name: 'Snooze' }).click();
    },
  },
  {
    name: 'banners',
    prepare: addDueNotices,
    open: ({ page }) => page.getByText('Dehumidifier warranty ends in 20 days').waitFor(),
  },
  {
    name: 'around-the-house',
    open: ({ page }) => page.getByText(/^Warranty ends/).scrollIntoViewIfNeeded(),
  },
];
