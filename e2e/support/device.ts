import type { Page } from '@playwright/test';

import type { CalendarDate } from '@/shared/domain/calendarDate';

import { buildSecureEntries } from '../../dev/accounts/storedSession';
import type {} from '../../dev/preview/previewHandle';
import {
  getClockOffset,
  SECURE_STORAGE_PREFIX,
  SETTINGS_STORAGE_KEY,
} from '../../dev/preview/settings';
import type { DeviceSettings } from '../../dev/preview/settings';
import type { TestUser } from './users';

export interface LaunchOptions extends Partial<DeviceSettings> {
  /** The date on the device's clock. */
  today?: CalendarDate;
}

/** One emulated phone. Its fakes are `window.preview.services` inside `page.evaluate`. */
export class Device {
  constructor(readonly page: Page) {}

  /** Opens the app with the session of `user` in the keychain, or signed out for null. */
  async launch(user: TestUser | null, { today, ...settings }: LaunchOptions = {}): Promise<void> {
    const clockOffsetMs = today === undefined ? 0 : getClockOffset(today);
    const secureEntries = Object.entries(
      user === null ? {} : await buildSecureEntries(user.session),
    );
    const entries = [
      [SETTINGS_STORAGE_KEY, JSON.stringify({ isFramed: true, clockOffsetMs, ...settings })],
      ...secureEntries.map(([key, value]) => [SECURE_STORAGE_PREFIX + key, value]),
    ];
    // Any static resource gives access to the origin's storage without starting the app.
    await this.page.goto('/device.css');
    await this.page.evaluate(values => {
      Object.assign(localStorage, values);
    }, Object.fromEntries(entries));
    await this.restart();
  }

  /** Kills and reopens the app. Storage and settings are kept, including being offline. */
  async restart(): Promise<void> {
    await this.page.goto('/app');
  }

  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(values => window.preview.updateSettings(values), changes);
  }

  async goOffline(): Promise<void> {
    await this.updateSettings({ isOnline: false });
  }

  async goOnline(): Promise<void> {
    await this.updateSettings({ isOnline: true });
  }

  async setToday(date: CalendarDate): Promise<void> {
    await this.updateSettings({ clockOffsetMs: getClockOffset(date) });
  }

  /** Taps a notification that carries the `newel://` link. */
  async tapNotification(link: string): Promise<void> {
    await this.page.evaluate(url => window.preview.services.notifications.tapLink(url), link);
  }

  /** Confirms `date` in the open date picker. */
  async pickDate(date: CalendarDate): Promise<void> {
    const picker = this.page.locator('dialog.system-dialog');
    await picker.getByLabel('Type a date').fill(date);
    await picker.getByRole('button', { name: 'Done' }).click();
  }

  /** Presses a button of the open `dialogs.confirm` dialog. */
  async answerDialog(buttonLabel: string): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonLabel }).click();
  }

  /** Runs `openPicker`, and answers the camera, photo or document picker that it opens. */
  async pickFile(
    openPicker: () => Promise<void>,
    file: { name: string; mimeType: string; buffer: Buffer },
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(file);
  }
}
