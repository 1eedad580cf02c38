import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useToastClearance } from '../feedback/useToastClearance';
import { useBottomInset } from '../layout/useBottomInset';
import { Icon } from './Icon';

/** The bottom padding that lets a list's last row scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const BUTTON_MARGIN = 16;
const BUTTON_SIZE = 56;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const bottom = useBottomInset() + BUTTON_MARGIN;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  useToastClearance(tabBarHeight + bottom + BUTTON_SIZE);
  return (
    <View className="absolute right-gutter" style={{ bottom }}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary shadow-lg shadow-primary/30 active:opacity-70"
      >
        <Icon icon={Plus} color="primary-foreground" size={26} />
      </Pressable>
    </View>
  );
}
