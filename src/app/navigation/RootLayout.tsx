import type { ReactNode } from 'react';

import { useBudgetAlerts } from '@/features/budget';
import { DigestScheduler } from '@/features/digest';
import { useUploadQueue } from '@/features/files';
import { useHomeQueryCleanup } from '@/features/members';
import { NotificationEffects } from '@/features/notifications';
import { useEntitlementSync, usePaywallOnRefusal } from '@/features/plans';
import { useProposalNotifications } from '@/features/proposals';
import { useRecallNotifications } from '@/features/recalls';
import { ReminderNotifications } from '@/features/reminders';
import { useQuantityRecalculation } from '@/features/rooms';
import { useIsSignedIn } from '@/shared/sync';

import { useIncomingLinks } from './useIncomingLinks';

/** Runs the work that continues on every screen while a user is signed in. */
function SignedInEffects(): ReactNode {
  useIncomingLinks();
  usePaywallOnRefusal();
  useEntitlementSync();
  useUploadQueue();
  useHomeQueryCleanup();
  useProposalNotifications();
  useBudgetAlerts();
  useQuantityRecalculation();
  useRecallNotifications();
  return (
    <>
      <DigestScheduler />
      <ReminderNotifications />
    </>
  );
}

export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <>
      {children}
      <NotificationEffects />
      {isSignedIn && <SignedInEffects />}
    </>
  );
}
