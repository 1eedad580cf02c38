import { AppState } from 'react-native';

import type { AppLifecycle } from '@/shared/ports';

// iOS reports "inactive" under a system prompt, while the app is still on screen.
export const nativeLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
