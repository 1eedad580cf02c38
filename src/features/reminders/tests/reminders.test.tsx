import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { NotificationEffects } from '@/features/notifications';
import type { EntityRows } from '@/shared/domain/entities';

import { createFakeServices } from '../../../../dev/fakeServices';
import type { InMemoryApi } from '../../../../dev/inMemoryApi';
import { buildRow, createTestApi, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import type { RenderedApp, RenderOptions } from '../../../../dev/testing/render';
import { addSecondHome, SECOND_HOME_ID } from '../../../../dev/testing/secondHome';
import { ReminderBanners } from '../components/ReminderBanners';
import { ReminderNotifications } from '../components/ReminderNotifications';
import { RemindersScreen } from '../screens/RemindersScreen';

const reminder = buildRow('reminder', { title: 'Change the filter', nextDue: '2027-01-15' });
const fan = buildRow('recordEntry', { name: 'Exhaust fan', warrantyUntil: '2027-01-31' });

function renderOnJanuary11(
  element: ReactNode,
  rows: EntityRows,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const services = createFakeServices();
  services.clock.setTime(new Date(2027, 0, 11, 12).getTime());
  return renderWithHome(element, { rows, services, ...options });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('RemindersScreen', () => {
  it('records a completion that is repeated after Undo', async () => {
    const { device } = await renderOnJanuary11(<RemindersScreen />, { reminder: [reminder] });
    const listHistory = (): unknown => device.reader.listRows('reminderCompletion');
    await pressButton('Mark Change the filter as done');
    await pressButton('Undo');
    await screen.findByText(/^Due Fri/);
    expect(listHistory()).toEqual([]);

    await pressButton('Mark Change the filter as done');

    await screen.findByText(/^Due Apr 11/);
    expect(listHistory()).toMatchObject([{ date: '2027-01-11' }]);
  });

  it('moves the first due date with the interval', async () => {
    await renderOnJanuary11(<RemindersScreen />, {});
    await pressButton('New reminder');

    fireEvent.press(screen.getByRole('radio', { name: 'Month' }));

    expect(await screen.findByText('Wednesday, February 10')).toBeOnTheScreen();
  });

  it.each(['', '0', '36501'])('refuses the interval "%s"', async intervalText => {
    await renderOnJanuary11(<RemindersScreen />, {});
    await pressButton('New reminder');

    fireEvent.changeText(screen.getByLabelText('Repeat every'), intervalText);
    await pressButton('Save');

    expect(await screen.findByText('Enter a number of days from 1 to 36,500.')).toBeOnTheScreen();
  });

  it('offers no edits in a read-only home', async () => {
    await renderOnJanuary11(
      <RemindersScreen />,
      { reminder: [reminder] },
      { capabilities: { canEdit: false } },
    );

    await screen.findByText('Change the filter');
    expect(screen.queryByRole('button', { name: /as done|New reminder|gutters/ })).toBeNull();
  });
});

describe('ReminderBanners', () => {
  it('combines the reminders that are due', async () => {
    const dueReminders = ['2027-01-01', '2027-01-11'].map(nextDue =>
      buildRow('reminder', { nextDue }),
    );
    await renderOnJanuary11(<ReminderBanners />, { reminder: [...dueReminders, reminder] });

    expect(await screen.findByText('2 reminders are due')).toBeOnTheScreen();
  });

  it('shows the next warranty notice after one is dismissed', async () => {
    const oven = buildRow('recordEntry', { name: 'Oven', warrantyUntil: '2027-02-05' });
    await renderOnJanuary11(<ReminderBanners />, { recordEntry: [oven, fan] });

    await pressButton('Dismiss: Exhaust fan warranty ends in 20 days');

    expect(await screen.findByText('Oven warranty ends in 25 days')).toBeOnTheScreen();
  });
});

describe('ReminderNotifications', () => {
  async function listScheduled(rows: EntityRows, api?: InMemoryApi): Promise<unknown[]> {
    const { device } = await renderOnJanuary11(
      <>
        <NotificationEffects />
        <ReminderNotifications />
      </>,
      rows,
      { api },
    );
    const { notifications } = device.services;
    await waitFor(() => expect(notifications.listScheduled()).not.toEqual([]), { timeout: 5000 });
    return notifications.listScheduled();
  }

  it('schedules a reminder for its due morning and a week later', async () => {
    const link = `newel://reminders/${reminder.id}?homeId=${TEST_HOME_ID}`;
    expect(await listScheduled({ reminder: [reminder] })).toMatchObject([
      { link, body: 'Due today at Maple Street.', triggerAt: new Date(2027, 0, 15, 8).getTime() },
      { link, triggerAt: new Date(2027, 0, 22, 8).getTime() },
    ]);
  });

  it('schedules the warranty notice that is still ahead', async () => {
    expect(await listScheduled({ recordEntry: [fan] })).toMatchObject([
      {
        title: 'Exhaust fan warranty ends in 7 days',
        triggerAt: new Date(2027, 0, 24, 8).getTime(),
      },
    ]);
  });

  it('schedules a reminder of a home that is not the active one', async () => {
    const api = createTestApi();
    addSecondHome(api, { reminder: [reminder] });

    const [notification] = await listScheduled({}, api);

    expect(notification).toMatchObject({
      body: 'Due today at Cabin.',
      link: `newel://reminders/${reminder.id}?homeId=${SECOND_HOME_ID}`,
    });
  });
});
