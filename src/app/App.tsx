import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/features/account';
import { ServicesProvider, type Services } from '@/shared/ports';
import { DataProvider } from '@/shared/sync';
import { LoadingState, Screen, ThemeProvider, ToastHost } from '@/shared/ui';

import { i18n } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { LinkListener } from './navigation/pendingLink';
import { HomeFormattersProvider } from './providers/HomeFormattersProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <LinkListener />
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <CrashBoundary>
                <DataProvider
                  loadingView={
                    <Screen>
                      <LoadingState />
                    </Screen>
                  }
                >
                  <HomeFormattersProvider>
                    <AppNavigation />
                    <ToastHost />
                  </HomeFormattersProvider>
                </DataProvider>
              </CrashBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
