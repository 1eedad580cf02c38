import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { useThemeColors } from '@/shared/ui';

/** The bottom tabs. Their labels keep one size at any text setting, as the platforms' own do. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useThemeColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
          descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? colors.primary : colors['muted-foreground'];
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={tabBarAccessibilityLabel ?? title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="h-14 flex-1 items-center justify-center gap-1 active:opacity-50"
          >
            <View>
              {tabBarIcon?.({ focused: isSelected, color, size: 22 })}
              {tabBarBadge ? (
                <View className="absolute -top-1 left-3.5 h-4 min-w-4 items-center justify-center rounded-full bg-destructive px-1">
                  <Text allowFontScaling={false} className="text-[10px] font-bold text-background">
                    {tabBarBadge}
                  </Text>
                </View>
              ) : null}
            </View>
            <Text allowFontScaling={false} className="text-[11px] font-medium" style={{ color }}>
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
