import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon, type IconComponent } from './Icon';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-control active:opacity-50',
        isFilled && 'bg-muted',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
