import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PortalScreen } from '@/features/portal';
import { SettingsButton } from '@/features/settings';
import { useActiveHome } from '@/shared/sync';

import { MainTabs, type TabParamList } from './MainTabs';

/** The first screen: the portal in a home where the user is a contractor, and otherwise the tabs. */
export function MainScreen(
  _props: StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>,
): ReactNode {
  const isContractor = useActiveHome()?.role === 'contractor';
  return isContractor ? <PortalScreen settingsButton={<SettingsButton />} /> : <MainTabs />;
}
