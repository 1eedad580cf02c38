import { create } from 'zustand';

import { DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY } from './settings';
import type { DeviceSettings } from './settings';

export const useDeviceSettings = create<DeviceSettings>(() => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
}));

useDeviceSettings.subscribe(settings =>
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings)),
);

export function updateSettings(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
}

/** Calls `apply` with the setting `name` now, and again whenever it changes. */
export function watchSetting<Name extends keyof DeviceSettings>(
  name: Name,
  apply: (value: DeviceSettings[Name]) => void,
): void {
  apply(useDeviceSettings.getState()[name]);
  useDeviceSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) {
      apply(settings[name]);
    }
  });
}
