import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/app/i18n';
import { FormattersProvider } from '@/shared/i18n/useFormatters';
import { ServicesProvider } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';
import { RuntimeProvider } from '@/shared/sync/DataProvider';
import { hideToast, ThemeProvider, ToastHost } from '@/shared/ui';

import { startTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

const Stack = createNativeStackNavigator();

export interface RenderOptions extends TestDeviceOptions {
  /** A device that is already running. With it, the other device options are ignored. */
  device?: TestDevice;
  /** The screens that the element can navigate to. Null is a screen with no content. */
  screens?: Record<string, ComponentType<never> | null>;
}

export interface RenderedApp {
  device: TestDevice;
  /** `getCurrentRoute()` is "Subject" until the element navigates, and "Previous" after Back. */
  navigation: NavigationContainerRef<ParamListBase>;
}

function EmptyScreen(): ReactNode {
  return null;
}

function HomeFormatters({ children }: { children: ReactNode }): ReactNode {
  const home = useActiveHome();
  return (
    <FormattersProvider currency={home?.currency} units={home?.units}>
      {children}
    </FormattersProvider>
  );
}

/** Renders `element` as a screen inside the app's providers, signed in, with a downloaded home. */
export async function renderWithHome(
  element: ReactNode,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const device = options.device ?? (await startTestDevice(options));
  const navigation = createNavigationContainerRef<ParamListBase>();
  const screens = Object.entries({ Previous: null, ...options.screens });
  hideToast();
  render(
    <ServicesProvider services={device.services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <ThemeProvider>
            <RuntimeProvider runtime={device.runtime}>
              <HomeFormatters>
                <NavigationContainer
                  ref={navigation}
                  initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
                >
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Subject">{() => element}</Stack.Screen>
                    {screens.map(([name, screen]) => (
                      <Stack.Screen
                        key={name}
                        name={name}
                        component={(screen ?? EmptyScreen) as ComponentType}
                      />
                    ))}
                  </Stack.Navigator>
                </NavigationContainer>
                <ToastHost />
              </HomeFormatters>
            </RuntimeProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesProvider>,
  );
  await act(() => Promise.resolve());
  return { device, navigation };
}

export async function renderHookWithHome<Result>(
  useSubject: () => Result,
  options: RenderOptions = {},
): Promise<RenderedApp & { result: { current: Result } }> {
  const result = {} as { current: Result };
  function Subject(): ReactNode {
    result.current = useSubject();
    return null;
  }
  return { ...(await renderWithHome(<Subject />, options)), result };
}
