import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/shared/domain/calendarDate';
import type { CalendarDate } from '@/shared/domain/calendarDate';

import type { AppLifecycle, Clock } from './device';
import type { Unsubscribe } from './subscription';

function getMillisecondsUntilMidnight(now: number): number {
  return new Date(now).setHours(24, 0, 0, 0) - now;
}

/** Holds the app's one midnight timer. Components read the result through `useToday`. */
export function useCurrentDate(clock: Clock, lifecycle: AppLifecycle): CalendarDate {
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
