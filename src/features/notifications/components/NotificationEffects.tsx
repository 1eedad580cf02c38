import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/shared/ports';
import { useIsSignedIn } from '@/shared/sync';

import { usePushMessages, usePushRegistration } from '../hooks/usePush';
import { useScheduleWriter } from '../hooks/useScheduledNotifications';

function SignedInEffects(): null {
  useScheduleWriter();
  usePushRegistration();
  usePushMessages();
  return null;
}

// This is not an unmount cleanup, because Android also unmounts the app when the user leaves it.
function SignedOutEffects(): null {
  const { notifications, crashReports } = useServices();
  useEffect(() => {
    notifications.replaceScheduled([]).catch((error: Error) => crashReports.recordError(error));
  }, [crashReports, notifications]);
  return null;
}

/** Mounted once, signed in or not. Runs push and the schedule, which sign-out clears. */
export function NotificationEffects(): ReactNode {
  return useIsSignedIn() ? <SignedInEffects /> : <SignedOutEffects />;
}
