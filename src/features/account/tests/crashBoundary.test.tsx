import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRow } from '@/shared/domain/changes';
import { Text } from '@/shared/ui';

import { renderWithHome } from '../../../../dev/testing';
import { CrashBoundary } from '..';

async function renderCrashingScreen() {
  const fault = { isActive: true };
  function CrashingScreen() {
    if (fault.isActive) throw new TypeError('render failed');
    return <Text>Recovered</Text>;
  }
  const { device } = await renderWithHome(
    <CrashBoundary>
      <CrashingScreen />
    </CrashBoundary>,
  );
  return { device, fault, reports: device.services.crashReports.recordedErrors };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe('CrashBoundary', () => {
  it('reports the error’s type and stack frames', async () => {
    const { reports } = await renderCrashingScreen();

    expect(reports).toMatchObject([
      { name: 'TypeError', stack: expect.stringContaining('CrashingScreen') },
    ]);
  });

  it('renders the app again after Try again', async () => {
    const { fault } = await renderCrashingScreen();
    fault.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  it('clears the replica after Download my data again', async () => {
    const { device, fault } = await renderCrashingScreen();
    fault.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Download my data again' }));

    await screen.findByText('Recovered');
    expect(await device.engine.data.stores.replica.getAllKeys()).toEqual([]);
  });

  it('keeps unsent edits after Download my data again', async () => {
    const { device, fault } = await renderCrashingScreen();
    await act(async () => {
      device.services.connectivity.setOnline(false);
      await device.commit([createRow('room', 'pantry', { name: 'Pantry' })]);
    });
    fault.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Download my data again' }));

    await screen.findByText('Recovered');
    expect(await device.engine.data.stores.edits.getAllKeys()).toEqual([
      expect.stringMatching(/^outbox/),
    ]);
  });
});
