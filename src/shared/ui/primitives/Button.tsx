import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors } from '../theme/colors';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'primary-foreground' },
  secondary: { classes: 'border border-border bg-card', color: 'foreground' },
  destructive: { classes: 'bg-destructive-fill', color: 'destructive' },
  plain: { classes: '', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** Replaces `label` for screen readers, when the label needs its surroundings to make sense. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        isCompact ? 'min-h-11' : 'min-h-12',
        isDisabled ? 'opacity-40' : 'opacity-100',
        classes,
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
