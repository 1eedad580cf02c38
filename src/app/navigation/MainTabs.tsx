import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeOverviewScreen } from '@/features/dashboard';
import { InspirationScreen } from '@/features/inspiration';
import { MailboxScreen, useMailboxAttentionCount } from '@/features/mailbox';
import { RoomsScreen } from '@/features/rooms';
import type { IconComponent } from '@/shared/ui';

import { RecordsTab } from './RecordsTab';
import { TabBar } from './TabBar';

export const TAB_PATHS = {
  Home: 'home',
  Mailbox: 'mailbox',
  Rooms: 'rooms',
  Inspiration: 'inspiration',
  Records: 'records',
};

export type TabParamList = Record<keyof typeof TAB_PATHS, undefined>;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Glyph: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph aria-hidden color={color} size={size} />,
  };
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const attentionCount = useMailboxAttentionCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Home"
        component={HomeOverviewScreen}
        options={createTabOptions(t('tabs.home'), House)}
      />
      <Tabs.Screen
        name="Mailbox"
        component={MailboxScreen}
        options={{
          ...createTabOptions(t('tabs.mailbox'), Inbox),
          tabBarBadge: attentionCount,
          tabBarAccessibilityLabel:
            attentionCount > 0 ? t('tabs.mailboxWithCount', { count: attentionCount }) : undefined,
        }}
      />
      <Tabs.Screen
        name="Rooms"
        component={RoomsScreen}
        options={createTabOptions(t('tabs.rooms'), Ruler)}
      />
      <Tabs.Screen
        name="Inspiration"
        component={InspirationScreen}
        options={createTabOptions(t('tabs.inspiration'), Images)}
      />
      <Tabs.Screen
        name="Records"
        component={RecordsTab}
        options={createTabOptions(t('tabs.records'), Archive)}
      />
    </Tabs.Navigator>
  );
}
