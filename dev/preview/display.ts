import { colorScheme } from 'nativewind';
import { Dimensions } from 'react-native';

import { useDeviceSettings, watchSetting } from './settingsStore';

const { classList, style } = document.documentElement;

function followSystemColorScheme(): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  const applyColorScheme = (): void => colorScheme.set(darkQuery.matches ? 'dark' : 'light');
  darkQuery.addEventListener('change', applyColorScheme);
  applyColorScheme();
}

function emulateFontScale(): void {
  // react-native-web always reports a `fontScale` of 1. This listener runs before the app's.
  function overrideFontScale(): void {
    Dimensions.get('window').fontScale = useDeviceSettings.getState().fontScale;
  }
  Dimensions.addEventListener('change', overrideFontScale);

  watchSetting('fontScale', fontScale => {
    style.setProperty('--font-scale', String(fontScale));
    overrideFontScale();
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}

/** Applies the phone's frame, color scheme and text size to the page. */
export function emulateDisplay(): void {
  watchSetting('isFramed', isFramed =>
    classList.toggle('framed', isFramed || window.name === 'framed'),
  );
  watchSetting('isOnline', isOnline => classList.toggle('offline', !isOnline));
  followSystemColorScheme();
  emulateFontScale();
}
