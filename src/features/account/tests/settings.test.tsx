import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRow } from '@/shared/domain/changes';
import { useIsSignedIn } from '@/shared/sync';

import { renderWithHome, startTestDevice, TEST_HOME_ID } from '../../../../dev/testing';
import { AccountSection, HomeSection } from '..';

async function pressControl(role: 'button' | 'radio', name: RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function SignedInAccountSection() {
  return useIsSignedIn() ? <AccountSection /> : null;
}

describe('HomeSection', () => {
  it.each([
    [true, 'EUR'],
    [false, 'USD'],
  ])('with the confirmation answered %s leaves the currency at %s', async (answer, currency) => {
    const { device } = await renderWithHome(<HomeSection />);
    device.services.dialogs.setAnswer(answer);

    await pressControl('button', /^Currency/);
    await pressControl('radio', /Euro/);

    expect(device.reader.getRow('home', TEST_HOME_ID)?.currency).toBe(currency);
  });

  it('is read-only without the right to edit', async () => {
    await renderWithHome(<HomeSection />, { capabilities: { canEdit: false } });

    expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
  });
});

describe('AccountSection', () => {
  it('warns about pending edits before signing out', async () => {
    const device = await startTestDevice();
    device.services.connectivity.setOnline(false);
    await device.commit([createRow('room', 'pantry', { name: 'Pantry' })]);
    await renderWithHome(<SignedInAccountSection />, { device });

    await pressControl('button', /Sign out/);

    expect(screen.getByText('1 change hasn’t synced yet.')).toBeOnTheScreen();
  });

  it('deletes the home from the server and the device', async () => {
    const { device } = await renderWithHome(<AccountSection />);

    await pressControl('button', /Delete this home/);
    await screen.findByText('“Maple Street” was deleted.');

    expect(device.api.homesById.size).toBe(0);
    expect(device.engine.data.listings).toEqual([]);
  });

  it('does not offer a co-homeowner to delete the home', async () => {
    await renderWithHome(<AccountSection />, { role: 'cohomeowner' });

    expect(screen.queryByText('Delete this home')).toBeNull();
  });

  it('stays signed in when deleting the account fails', async () => {
    const device = await startTestDevice();
    device.services.connectivity.setOnline(false);
    await renderWithHome(<SignedInAccountSection />, { device });

    await pressControl('button', /Delete account/);
    await pressControl('button', /Delete my account/);
    await screen.findAllByText(/You’re offline/);

    expect(device.runtime.state.getState().userRuntime).not.toBeNull();
  });
});
