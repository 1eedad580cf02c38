import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices, type NotificationPermission } from '@/shared/ports';

const PERMISSION_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt unless the user has already answered it. Never rejects. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): PermissionState {
  const { notifications, lifecycle, crashReports } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    meta: { isPersisted: false },
  });

  // The user can change the permission in the system's settings while the app is in the background.
  useEffect(() => lifecycle.subscribe(() => refetch()), [lifecycle, refetch]);

  const requestPermission = useCallback(async () => {
    try {
      if ((await notifications.getPermission()) === 'undetermined') {
        queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
      }
    } catch (error) {
      crashReports.recordError(error as Error);
    }
  }, [crashReports, notifications, queryClient]);

  return { permission, requestPermission };
}
