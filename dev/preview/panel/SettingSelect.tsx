import type { ReactElement } from 'react';

import type { DeviceSettings } from '../settings';
import { updateSettings, useDeviceSettings } from '../settingsStore';

interface SettingSelectProps<Name extends keyof DeviceSettings> {
  label: string;
  name: Name;
  /** The setting's values by their labels. */
  options: Record<string, DeviceSettings[Name]>;
  onChange?(): void;
}

export function SettingSelect<Name extends keyof DeviceSettings>({
  label,
  name,
  options,
  onChange,
}: SettingSelectProps<Name>): ReactElement {
  const value = useDeviceSettings(settings => settings[name]);
  const optionLabels = Object.keys(options);

  function selectOption(optionLabel: string): void {
    updateSettings({ [name]: options[optionLabel] });
    onChange?.();
  }

  return (
    <label>
      {label}
      <select
        value={optionLabels.find(optionLabel => options[optionLabel] === value)}
        onChange={event => selectOption(event.target.value)}
      >
        {optionLabels.map(optionLabel => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
