import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/shared/ui';

import { renderWithHome } from '../../../../dev/testing';
import { CrashBoundary } from '..';

async function renderCrashingScreen() {
  const fault = { isActive: true };
  function CrashingScreen() {
    if (fault.isActive) throw new TypeError('cannot read owner@example.com\n  at Maple Street:1:2');
    return <Text>Recovered</Text>;
  }
  const { device } = await renderWithHome(
    <CrashBoundary>
      <CrashingScreen />
    </CrashBoundary>,
  );
  return { fault, reports: device.services.crashReports.recordedErrors };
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

  it('leaves the error’s message out of the report', async () => {
    const { reports } = await renderCrashingScreen();

    expect(`${reports[0]?.message} ${reports[0]?.stack}`).not.toMatch(/owner@|Maple/);
  });

  it('renders the app again after Try again', async () => {
    const { fault } = await renderCrashingScreen();
    fault.isActive = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
