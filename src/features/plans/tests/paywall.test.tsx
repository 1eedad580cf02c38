import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEntitlement } from '../../../../dev/billing.fake';
import { createFakeServices, type FakeServices } from '../../../../dev/fakeServices';
import { HttpError } from '../../../../dev/inMemoryApi/routeTypes';
import {
  createTestApi,
  renderHookWithHome,
  renderWithHome,
  type RenderOptions,
} from '../../../../dev/testing';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { PaywallScreen } from '../screens/PaywallScreen';

function renderPaywall(options: RenderOptions = {}): ReturnType<typeof renderWithHome> {
  return renderWithHome(<PaywallScreen route={{ params: undefined }} />, {
    plan: 'free',
    ...options,
  });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function createSubscribedServices(): FakeServices {
  const services = createFakeServices();
  services.billing.setEntitlement(createEntitlement('paid_yearly', services.clock.now() + 1e9));
  return services;
}

describe('PaywallScreen', () => {
  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'That didn’t go through'],
  ] as const)('explains the purchase outcome "%s"', async (outcome, expectedText) => {
    const { device } = await renderPaywall();
    device.services.billing.setPurchaseOutcome(outcome);

    await pressButton('Subscribe');

    expect(await screen.findByText(expectedText)).toBeTruthy();
  });

  it('says that a purchase is safe when the server cannot be reached', async () => {
    const { device } = await renderPaywall();
    await screen.findByRole('button', { name: 'Subscribe' });
    act(() => device.services.connectivity.setOnline(false));

    await pressButton('Subscribe');

    expect(await screen.findByText('We couldn’t confirm it yet')).toBeTruthy();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No subscription found')).toBeTruthy();
  });

  it('says when the subscription belongs to another account', async () => {
    const { device } = await renderPaywall({ services: createSubscribedServices() });
    device.api.setRoute('POST /purchases', () => {
      throw new HttpError(409, 'purchase_in_use');
    });

    await pressButton('Restore purchase');

    expect(await screen.findByText('This subscription is on another account')).toBeTruthy();
  });

  it('says that purchases are not available when the store offers no plans', async () => {
    const services = createFakeServices();
    services.billing.setPlans([]);

    await renderPaywall({ services });

    expect(await screen.findByText('Purchases are not available')).toBeTruthy();
  });

  it('tells a co-homeowner that the owner holds the plan', async () => {
    await renderPaywall({ role: 'cohomeowner' });

    expect(await screen.findByText('The home’s owner holds the plan')).toBeTruthy();
  });
});

describe('useEntitlementSync', () => {
  it('sends the current subscription at launch', async () => {
    const services = createSubscribedServices();
    const api = createTestApi({ plan: 'free' });

    await renderHookWithHome(useEntitlementSync, { api, services });

    const { purchaseToken } = (await services.billing.currentEntitlement())!;
    await waitFor(() =>
      expect(api.requests.find(({ path }) => path === '/purchases')?.body).toEqual({
        purchaseToken,
      }),
    );
  });

  it('sends a renewal that keeps its purchase token', async () => {
    const services = createSubscribedServices();
    const api = createTestApi({ plan: 'free' });
    const countPurchaseRequests = (): number =>
      api.requests.filter(({ path }) => path === '/purchases').length;
    const { device } = await renderHookWithHome(useEntitlementSync, { api, services });
    await waitFor(() => expect(countPurchaseRequests()).toBe(1));
    await act(() => device.engine.syncNow());
    const entitlement = (await services.billing.currentEntitlement())!;

    services.billing.setEntitlement({ ...entitlement, expiresAt: entitlement.expiresAt + 1e9 });
    await act(async () => services.lifecycle.setInForeground(true));

    await waitFor(() => expect(countPurchaseRequests()).toBe(2));
  });
});
