import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useBottomInset } from '../layout/useBottomInset';
import { Icon } from './Icon';

/** The bottom padding that lets a list's last row scroll clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 96;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View className="absolute right-gutter" style={{ bottom: bottomInset + 16 }}>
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
