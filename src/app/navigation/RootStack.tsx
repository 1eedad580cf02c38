import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { signInRoutes } from '@/features/auth';
import { FocusScope, useIsSignedIn, useIsSignedOut } from '@/shared/sync';

import { featureRoutes } from './featureRoutes';
import { MainScreen } from './MainScreen';
import { TAB_PATHS } from './MainTabs';
import { RootLayout } from './RootLayout';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  // `freezeOnBlur` cannot do this: it leaves the screen directly below the top one rendering.
  screenLayout: ({ navigation, children }) => (
    <FocusScope value={navigation}>{children}</FocusScope>
  ),
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Main: { screen: MainScreen, linking: { path: '', screens: TAB_PATHS } },
        ...featureRoutes,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: signInRoutes },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
