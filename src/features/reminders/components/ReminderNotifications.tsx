import type { ReactNode } from 'react';

import { HomeScope, useHomes, type HomeDetails } from '@/shared/sync';

import { useReminderNotifications } from '../hooks/useReminderNotifications';

function HomeNotifications({ home }: { home: HomeDetails }): null {
  useReminderNotifications(home);
  return null;
}

/** Schedules the reminder and warranty notifications of every home, not only the active one. */
export function ReminderNotifications(): ReactNode {
  return useHomes().map(home => (
    <HomeScope key={home.id} value={home.id}>
      <HomeNotifications home={home} />
    </HomeScope>
  ));
}
