import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { useServices, type ScheduledNotification } from '@/shared/ports';

import type { NotificationCategory } from '../domain/categories';
import { useMutedCategories } from './useMutedCategories';
import { useNotificationPermission } from './useNotificationPermission';

/** A burst of edits rewrites the system's schedule once. */
const WRITE_DELAY_MS = 500;

interface Contribution {
  category: NotificationCategory;
  notifications: readonly ScheduledNotification[];
}

const useContributions = create<Record<string, Contribution | undefined>>(() => ({}));

/**
 * Keeps `notifications` scheduled while the component is mounted and `category` is switched on.
 * The port replaces every pending notification at once, so this is the only way to schedule one.
 * `notifications` must be memoized.
 */
export function useScheduledNotifications(
  category: NotificationCategory,
  notifications: readonly ScheduledNotification[],
): void {
  const contributorId = useId();
  useEffect(() => {
    useContributions.setState({ [contributorId]: { category, notifications } });
    return () => useContributions.setState({ [contributorId]: undefined });
  }, [category, contributorId, notifications]);
}

/** Writes all contributions to the system, and asks for permission when there first are some. */
export function useScheduleWriter(): void {
  const { notifications, crashReports } = useServices();
  const contributions = useContributions();
  const mutedCategories = useMutedCategories();
  const { permission, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (!mutedCategories || !permission) return undefined;
    const scheduled = Object.values(contributions).flatMap(contribution =>
      contribution && !mutedCategories.includes(contribution.category)
        ? contribution.notifications
        : [],
    );
    const timer = setTimeout(() => {
      if (permission === 'undetermined' && scheduled.length > 0) void requestPermission();
      notifications
        .replaceScheduled(permission === 'granted' ? scheduled : [])
        .catch((error: Error) => crashReports.recordError(error));
    }, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contributions, crashReports, mutedCategories, notifications, permission, requestPermission]);
}
