import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Phase, Project } from '@/shared/domain/entities';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, renderWithHome } from '../../../../dev/testing';
import { ScheduleTab } from '../components/ScheduleTab';

const PHASE_NAMES = ['Demolition', 'Flooring', 'Cabinets'];

/** Today is Jan 11. The phases run Jan 9 to 13, Jan 14 to 18 and Jan 19 to 23. */
async function renderTab(statuses: Phase['status'][] = [], status: Project['status'] = 'planning') {
  const services = createFakeServices();
  services.clock.setTime(new Date(2027, 0, 11, 12).getTime());
  const rows = {
    project: [buildRow('project', { id: 'project', startDate: '2027-01-09', status })],
    phase: PHASE_NAMES.map((name, order) =>
      buildRow('phase', { id: name, name, order, status: statuses[order] ?? 'pending' }),
    ),
    item: [buildRow('item', { id: 'item', phaseId: 'Flooring' })],
  };
  const { device } = await renderWithHome(<ScheduleTab projectId="project" />, { services, rows });
  return device;
}

function pressButton(name: string | RegExp): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function chooseMenuAction(phaseName: string, label: RegExp): Promise<void> {
  await pressButton(new RegExp(`^${phaseName},`));
  await pressButton(`Edit ${phaseName}`);
  await chooseSheetAction(label);
}

/** On iOS an action runs once its sheet's modal is dismissed. */
async function chooseSheetAction(label: RegExp): Promise<void> {
  const button = screen.getByRole('button', { name: label });
  await userEvent.press(button);
  await act(async () => screen.UNSAFE_getByProps({ transparent: true }).props.onDismiss());
}

it('moves later phases when a duration is stepped', async () => {
  await renderTab();

  await pressButton('Increase duration of Demolition');

  expect(await screen.findByRole('button', { name: /^Cabinets, Jan 20 – 24/ })).toBeOnTheScreen();
});

it('stores nothing when moving a finished phase is declined', async () => {
  const device = await renderTab(['in_progress', 'done']);
  device.services.dialogs.setAnswer(false);

  await pressButton('Increase duration of Demolition');

  expect(device.services.dialogs.requests).toMatchObject([{ title: 'Move a finished phase?' }]);
  expect(device.reader.getRow('phase', 'Demolition')?.durationDays).toBe(5);
});

it('corrects the duration of a phase that finishes early', async () => {
  const device = await renderTab(['in_progress']);

  await pressButton('Finish Demolition');
  await chooseSheetAction(/It ended today/);

  expect(device.reader.getRow('phase', 'Demolition')).toMatchObject({
    status: 'done',
    durationDays: 3,
  });
});

it('moves the start of a phase that starts late to today', async () => {
  const device = await renderTab();

  await pressButton('Start Demolition');
  await chooseSheetAction(/It starts today/);

  expect(device.reader.getRow('project', 'project')?.startDate).toBe('2027-01-11');
});

it('starts a phase without asking when starting today would overlap the previous one', async () => {
  const device = await renderTab(['done']);

  await pressButton('Start Flooring');

  await waitFor(() =>
    expect(device.reader.getRow('phase', 'Flooring')?.status).toBe('in_progress'),
  );
});

it('selects the next phase when the selected one is finished', async () => {
  await renderTab(['in_progress']);

  await pressButton(/^Demolition,/);
  await pressButton('Finish Demolition');
  await chooseSheetAction(/Keep the planned dates/);

  expect(await screen.findByRole('button', { name: 'Start Flooring' })).toBeOnTheScreen();
});

it('moves the items of a deleted phase to the previous one by default', async () => {
  const device = await renderTab();

  await chooseMenuAction('Flooring', /Delete phase/);
  await pressButton('Delete phase');

  await waitFor(() => expect(device.reader.getRow('item', 'item')?.phaseId).toBe('Demolition'));
});

it('refuses a duration above 365 days', async () => {
  await renderTab();

  await chooseMenuAction('Flooring', /Enter a duration/);
  fireEvent.changeText(screen.getByDisplayValue('5'), '366');
  await pressButton('Save');

  expect(screen.getByText('Enter 1 to 365 days.')).toBeOnTheScreen();
});

it('has no controls in a read-only project', async () => {
  await renderTab([], 'archived');

  expect(screen.getByText('Flooring')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button')).toEqual([]);
});
