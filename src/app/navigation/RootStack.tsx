import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { signInRoutes } from '@/features/auth';
import { useIsSignedIn, useIsSignedOut } from '@/shared/sync';

import { featureRoutes } from './featureRoutes';
import { MainScreen } from './MainScreen';
import { TAB_PATHS } from './MainTabs';
import { RootLayout } from './RootLayout';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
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
