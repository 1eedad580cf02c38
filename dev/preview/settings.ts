import type { Entitlement, NotificationPermission } from '@/shared/ports';

import type { PurchaseOutcome } from '../billing.fake';
import type { FakeLanguageTag } from '../locale.fake';

/** The state of the emulated phone. It is kept in `localStorage`, so it survives a reload. */
export interface DeviceSettings {
  isOnline: boolean;
  /** Draws the status bar and home bar, and reports their safe-area insets. */
  isFramed: boolean;
  clockOffsetMs: number;
  languageTag: FakeLanguageTag;
  fontScale: number;
  notificationPermission: NotificationPermission;
  isCameraAllowed: boolean;
  purchaseOutcome: PurchaseOutcome;
  /** What "Restore purchases" finds in the store account. */
  entitlement: Entitlement | null;
}

export const DEFAULT_SETTINGS: DeviceSettings = {
  isOnline: true,
  isFramed: false,
  clockOffsetMs: 0,
  languageTag: 'en-US',
  fontScale: 1,
  notificationPermission: 'undetermined',
  isCameraAllowed: true,
  purchaseOutcome: 'succeed',
  entitlement: null,
};

export const SETTINGS_STORAGE_KEY = 'preview:settings';

export const SECURE_STORAGE_PREFIX = 'secure:';

/** Returns the `clockOffsetMs` that makes it noon on `date` in this process's time zone. */
export function getClockOffset(date: string): number {
  return new Date(`${date}T12:00:00`).getTime() - Date.now();
}
