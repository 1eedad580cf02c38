import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const KINDS = {
  filter: { role: 'radio', selectedClass: 'bg-foreground', selectedColor: 'background' },
  toggle: { role: 'checkbox', selectedClass: 'bg-info-fill', selectedColor: 'info' },
  action: { role: 'button', selectedClass: 'bg-muted', selectedColor: 'foreground' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `filter` is one of a set, `toggle` is any of a set, and `action` has no selected state. */
  kind?: keyof typeof KINDS;
  isSelected?: boolean;
  icon?: IconComponent;
}

export function Chip({
  label,
  onPress,
  kind = 'action',
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const { role, selectedClass, selectedColor } = KINDS[kind];
  const color = isSelected ? selectedColor : 'muted-foreground';
  const shownIcon = kind === 'toggle' && isSelected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={kind === 'action' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
          isSelected ? selectedClass : 'bg-muted',
        )}
      >
        {shownIcon && <Icon icon={shownIcon} color={color} size={14} />}
        <Text variant="secondaryStrong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
