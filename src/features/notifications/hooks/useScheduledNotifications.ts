import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { useServices, type ScheduledNotification } from '@/shared/ports';

import type { NotificationCategory } from '../domain/categories';
import { useMutedCategories } from './useMutedCategories';
import { useNotificationPermission } from './useNotificationPermission';

/** A burst of edits computes and rewrites the system's schedule once. */
const WRITE_DELAY_MS = 500;

export type NotificationSource = () => readonly ScheduledNotification[];

interface Contribution {
  category: NotificationCategory;
  listNotifications: NotificationSource;
}

const useContributions = create<Record<string, Contribution | undefined>>(() => ({}));

/**
 * Keeps the listed notifications scheduled while the component is mounted and `category` is switched on.
 * The port replaces every pending notification at once, so this is the only way to schedule one.
 * `listNotifications` must be memoized. It is called after a delay, so that it slows no edit.
 */
export function useScheduledNotifications(
  category: NotificationCategory,
  listNotifications: NotificationSource,
): void {
  const contributorId = useId();
  useEffect(() => {
    useContributions.setState({ [contributorId]: { category, listNotifications } });
    return () => useContributions.setState({ [contributorId]: undefined });
  }, [category, contributorId, listNotifications]);
}

/** Writes all contributions to the system, and asks for permission when there first are some. */
export function useScheduleWriter(): void {
  const { notifications, crashReports } = useServices();
  const contributions = useContributions();
  const mutedCategories = useMutedCategories();
  const { permission, requestPermission } = useNotificationPermission();

  useEffect(() => {
    if (!mutedCategories || !permission) return undefined;
    const timer = setTimeout(() => {
      const scheduled = Object.values(contributions).flatMap(contribution =>
        contribution && !mutedCategories.includes(contribution.category)
          ? contribution.listNotifications()
          : [],
      );
      if (permission === 'undetermined' && scheduled.length > 0) void requestPermission();
      notifications
        .replaceScheduled(permission === 'granted' ? scheduled : [])
        .catch((error: Error) => crashReports.recordError(error));
    }, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contributions, crashReports, mutedCategories, notifications, permission, requestPermission]);
}
