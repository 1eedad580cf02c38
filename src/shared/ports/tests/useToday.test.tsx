import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createFakeServices } from '../../../../dev/fakeServices';
import { ServicesProvider, useToday } from '..';

function renderToday() {
  const services = createFakeServices();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  return { services, ...renderHook(useToday, { wrapper }) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 9, 1, 23, 59) }));
afterEach(() => jest.useRealTimers());

test('changes at each local midnight', () => {
  const { result } = renderToday();
  expect(result.current).toBe('2026-10-01');

  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe('2026-10-02');

  act(() => jest.advanceTimersByTime(86_400_000));
  expect(result.current).toBe('2026-10-03');
});

test('catches up on return from the background', () => {
  const { result, services } = renderToday();

  jest.setSystemTime(new Date(2026, 9, 5, 8));
  act(() => services.lifecycle.setInForeground(true));

  expect(result.current).toBe('2026-10-05');
});
