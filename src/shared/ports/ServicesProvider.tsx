import { createContext, useContext } from 'react';
import type { Context, ReactElement, ReactNode } from 'react';

import type { CalendarDate } from '@/shared/domain/calendarDate';

import type { Services } from './services';
import { useCurrentDate } from './useCurrentDate';

const ServicesContext = createContext<Services | null>(null);
const TodayContext = createContext<CalendarDate | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const today = useCurrentDate(services.clock, services.lifecycle);
  return (
    <ServicesContext value={services}>
      <TodayContext value={today}>{children}</TodayContext>
    </ServicesContext>
  );
}

function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('useServices and useToday require a ServicesProvider ancestor');
  }
  return value;
}

export function useServices(): Services {
  return useProvidedValue(ServicesContext);
}

/** Today in the device's time zone. Updates at midnight and on return from the background. */
export function useToday(): CalendarDate {
  return useProvidedValue(TodayContext);
}
