import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import type { CalendarDate } from '@/shared/domain/calendarDate';

import { useServices } from './ServicesProvider';
import type { Unsubscribe } from './subscription';

function getMillisecondsUntilMidnight(now: number): number {
  return new Date(now).setHours(24, 0, 0, 0) - now;
}

/** Today in the device's time zone. Updates at midnight and on return from the background. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useServices();

  const subscribe = useCallback(
    (onChange: () => void): Unsubscribe => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function refreshDate(): void {
        clearTimeout(timer);
        timer = setTimeout(refreshDate, getMillisecondsUntilMidnight(clock.now()));
        onChange();
      }

      // Timers are suspended in the background, and the time zone may change there.
      const unsubscribe = lifecycle.subscribe(refreshDate);
      refreshDate();
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );

  return useSyncExternalStore(subscribe, () => toCalendarDate(clock.now()));
}
