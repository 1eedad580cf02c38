import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRow, renderHookWithHome, renderWithHome } from '../../../../dev/testing';
import { useStartNewProject } from '../hooks/useStartNewProject';
import { NewProjectScreen } from '../screens/NewProjectScreen';

const screens = { Project: null, Paywall: null, NewProject: null };

async function selectTemplate(name: RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

it('creates and opens a project with no typing', async () => {
  const { device, navigation } = await renderWithHome(<NewProjectScreen />, { screens });

  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Project'));
  expect(device.reader.listRows('project')).toMatchObject([{ name: 'Kitchen remodel' }]);
});

it('suggests the name of the selected template', async () => {
  await renderWithHome(<NewProjectScreen />);

  await selectTemplate(/^Bathroom/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bathroom remodel');
});

it('suggests the room of the selected template', async () => {
  await renderWithHome(<NewProjectScreen />);

  await selectTemplate(/^Bathroom/);
  await selectTemplate(/^Basement/);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Basement');
});

it('keeps a typed name when the template changes', async () => {
  await renderWithHome(<NewProjectScreen />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Upstairs'));

  await selectTemplate(/^Bathroom/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upstairs');
});

it('requires a room', async () => {
  await renderWithHome(<NewProjectScreen />);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Kitchen' }));

  fireEvent.press(screen.getByRole('button', { name: 'Create project' }));

  expect(await screen.findByText('Choose a room, or add one.')).toBeOnTheScreen();
});

it('clears the warning when the earliest feasible start is chosen', async () => {
  await renderWithHome(<NewProjectScreen />);

  fireEvent.press(screen.getByRole('button', { name: /^Use / }));

  expect(await screen.findByText('Every order can arrive in time')).toBeOnTheScreen();
});

it('opens Paywall for a locked template', async () => {
  const { navigation } = await renderWithHome(<NewProjectScreen />, { plan: 'free', screens });

  await selectTemplate(/^Basement.*Upgrade$/);

  expect(navigation.getCurrentRoute()?.name).toBe('Paywall');
});

describe('useStartNewProject', () => {
  it.each([
    ['Paywall', 'free', 'active'],
    ['NewProject', 'free', 'archived'],
    ['NewProject', 'paid', 'active'],
  ] as const)('opens %s on the %s plan with one %s project', async (expected, plan, status) => {
    const rows = { project: [buildRow('project', { status })] };
    const { result, navigation } = await renderHookWithHome(useStartNewProject, {
      plan,
      rows,
      screens,
    });

    act(() => result.current());

    expect(navigation.getCurrentRoute()?.name).toBe(expected);
  });
});
