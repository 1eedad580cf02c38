import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_TEXT_SCALE } from '../layout/useTextMinWidth';

const VARIANT_CLASSES = {
  figure: 'text-figure font-bold tracking-tight',
  title: 'text-title font-bold tracking-tight',
  heading: 'text-heading font-semibold',
  body: 'text-body',
  bodyMedium: 'text-body font-medium',
  bodyStrong: 'text-body font-semibold',
  secondary: 'text-secondary',
  secondaryStrong: 'text-secondary font-semibold',
  label: 'text-label',
  labelStrong: 'text-label font-semibold',
  overline: 'text-label font-semibold uppercase tracking-wide',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  background: 'text-background',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
  accent: 'text-accent',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted-foreground` for the secondary, label and overline variants. */
  color?: TextColor;
}

const MUTED_VARIANTS: readonly TextProps['variant'][] = ['secondary', 'label', 'overline'];

export function Text({ variant = 'body', color, className, ...props }: TextProps): ReactNode {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'muted-foreground' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color ?? defaultColor], className)}
      {...props}
    />
  );
}
