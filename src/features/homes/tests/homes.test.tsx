import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakeServices';
import {
  createTestApi,
  renderHookWithHome,
  renderWithHome,
  TEST_USER_ID,
} from '../../../../dev/testing';
import { HomeGate, HomeSwitcherButton, useCreateHomePrompt } from '..';
import { CreateHomeScreen } from '../screens/CreateHomeScreen';

function pressCreate(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Create home' }));
}

describe('CreateHomeScreen', () => {
  it('creates a home from the device’s locale without typing', async () => {
    const services = createFakeServices();
    services.locale.getUnits = () => 'metric';
    services.locale.getCurrency = () => 'EUR';
    const { device, navigation } = await renderWithHome(<CreateHomeScreen />, {
      home: null,
      services,
    });

    pressCreate();
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));

    expect(device.engine.data.listings).toMatchObject([
      { name: 'My home', units: 'metric', currency: 'EUR' },
    ]);
  });

  it('creates one home when a lost response is retried', async () => {
    let isResponseLost = true;
    const { device, navigation } = await renderWithHome(<CreateHomeScreen />, {
      home: null,
      intercept: (request, send) => {
        const response = send();
        if (isResponseLost && request.method === 'POST') throw new Error('the response was lost');
        return response;
      },
    });
    pressCreate();
    await screen.findByText(/We can’t reach Newel/);
    isResponseLost = false;

    pressCreate();
    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));

    expect(device.api.homesById.size).toBe(1);
  });
});

describe('useCreateHomePrompt', () => {
  const screens = { CreateHome: null };

  it('opens Create Home for a user without a home', async () => {
    const { navigation } = await renderHookWithHome(useCreateHomePrompt, { home: null, screens });

    expect(navigation.getCurrentRoute()?.name).toBe('CreateHome');
  });

  it('stays on the screen for a user with a home', async () => {
    const { navigation } = await renderHookWithHome(useCreateHomePrompt, { screens });

    expect(navigation.getCurrentRoute()?.name).toBe('Subject');
  });
});

describe('HomeGate', () => {
  it('asks for a connection when nothing has been downloaded', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);

    await renderWithHome(<HomeGate>{null}</HomeGate>, { services });

    expect(screen.getByText(/Connect to the internet once/)).toBeOnTheScreen();
  });
});

describe('HomeSwitcherButton', () => {
  it('makes the chosen home the active one', async () => {
    const api = createTestApi();
    api.createHome(TEST_USER_ID, { id: 'cabin', name: 'Cabin', units: 'metric', currency: 'EUR' });
    const { device } = await renderWithHome(<HomeSwitcherButton />, { api });

    fireEvent.press(screen.getByRole('button', { name: 'Switch home' }));
    fireEvent.press(screen.getByRole('radio', { name: /Cabin/ }));

    expect(device.engine.data.activeHomeId).toBe('cabin');
  });
});
