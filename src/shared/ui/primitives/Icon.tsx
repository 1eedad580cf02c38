import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useThemeColors, type ColorName } from '../theme/colors';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'muted-foreground',
  size = 20,
  strokeWidth,
}: IconProps): ReactNode {
  return (
    <Glyph aria-hidden color={useThemeColors()[color]} size={size} strokeWidth={strokeWidth} />
  );
}
