import type { Push } from '@/shared/ports';

/** A release build has no token until an adapter for APNs and FCM replaces this. */
export const unavailablePush: Push = {
  requestPermission: async () => false,
  getToken: async () => null,
  onMessage: () => () => {},
};
