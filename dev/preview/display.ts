import { colorScheme } from 'nativewind';
import { Dimensions } from 'react-native';

import { useDeviceSettings, watchSetting } from './settingsStore';

const { classList, style } = document.documentElement;

/** On the web, NativeWind sets the `dark` class only for an explicit choice, not for "system". */
function followSystemColorScheme(): void {
  function updateDarkClass(): void {
    classList.toggle('dark', colorScheme.get() === 'dark');
  }
  colorScheme.set('system');
  updateDarkClass();
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', updateDarkClass);
  new MutationObserver(updateDarkClass).observe(document.documentElement, {
    attributeFilter: ['class'],
  });
}

function emulateFontScale(): void {
  // react-native-web always reports a `fontScale` of 1. This listener runs before the app's.
  function overrideFontScale(): void {
    Dimensions.get('window').fontScale = useDeviceSettings.getState().fontScale;
  }
  Dimensions.addEventListener('change', overrideFontScale);

  watchSetting('fontScale', fontScale => {
    // Only text is sized in rem.
    style.fontSize = `${fontScale * 100}%`;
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
