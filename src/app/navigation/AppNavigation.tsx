import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { useColorScheme } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { useThemeColors } from '@/shared/ui';

import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

// `useIncomingLinks` opens links once a user is signed in, so the container only supplies the paths.
const LINKING = { enabled: false, prefixes: [] };

export function AppNavigation(): ReactNode {
  const colors = useThemeColors();
  const isDark = useColorScheme().colorScheme === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [colors, isDark],
  );
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <StaticNavigation theme={theme} linking={LINKING} documentTitle={{ enabled: false }} />
    </>
  );
}
