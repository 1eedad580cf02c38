import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface RowBodyProps {
  className: string;
  label?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A button when `onPress` is set, and plain content otherwise. */
export function RowBody({
  className,
  label,
  onPress,
  onLongPress,
  children,
}: RowBodyProps): ReactNode {
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx('active:bg-muted', className)}
    >
      {children}
    </Pressable>
  );
}
