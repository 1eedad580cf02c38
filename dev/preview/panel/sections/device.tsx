import type { ReactElement } from 'react';

import { toCalendarDate } from '@/shared/domain/calendarDate';

import { getClockOffset } from '../../settings';
import { updateSettings, useDeviceSettings } from '../../settingsStore';
import type { PanelSection } from '../panelSection';
import { SettingSelect } from '../SettingSelect';

function restartApp(): void {
  location.reload();
}

/** A framed page takes `prefers-color-scheme` from its iframe's `color-scheme`. */
function setAppearance(colorScheme: string): void {
  (window.frameElement as HTMLElement).style.colorScheme = colorScheme;
}

function setToday(date: string): void {
  updateSettings({ clockOffsetMs: date === '' ? 0 : getClockOffset(date) });
}

function DeviceControls(): ReactElement {
  const clockOffsetMs = useDeviceSettings(settings => settings.clockOffsetMs);

  return (
    <>
      <SettingSelect label="Network" name="isOnline" options={{ Online: true, Offline: false }} />
      <label>
        Appearance
        <select
          defaultValue={(window.frameElement as HTMLElement).style.colorScheme}
          onChange={event => setAppearance(event.target.value)}
        >
          <option value="">System</option>
          <option value="light">Light</option>
          <option value="dark">Dark</option>
        </select>
      </label>
      <SettingSelect
        label="Text size"
        name="fontScale"
        options={{ '100%': 1, '135%': 1.35, '200%': 2 }}
      />
      <SettingSelect
        label="Region"
        name="languageTag"
        options={{
          'United States': 'en-US',
          'United Kingdom': 'en-GB',
          'New Zealand': 'en-NZ',
          Germany: 'de-DE',
          Japan: 'ja-JP',
        }}
        onChange={restartApp}
      />
      <label>
        Today
        <input
          type="date"
          defaultValue={toCalendarDate(Date.now() + clockOffsetMs)}
          onChange={event => setToday(event.target.value)}
        />
      </label>
      <SettingSelect
        label="Camera and photos"
        name="isCameraAllowed"
        options={{ Allowed: true, Denied: false }}
      />
      <button onClick={restartApp}>Restart the app</button>
    </>
  );
}

export const section: PanelSection = { title: 'Device', order: 15, Content: DeviceControls };
