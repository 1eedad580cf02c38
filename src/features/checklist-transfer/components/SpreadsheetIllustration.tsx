import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

/** A spreadsheet with a warning mark. */
export function SpreadsheetIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={68} y={32} width={136} height={108} rx={8} />
      <Path d="M68 54V40a8 8 0 0 1 8-8h120a8 8 0 0 1 8 8v14z" fill={colors.primary} />
      <Path d="M68 76h136M68 97h136M68 118h136M128 54v86M166 54v86" strokeWidth={1.5} />
      <Path d="M79 65h32M79 86h24M79 107h36M79 129h20M140 65h12M140 86h8" />
      <Circle cx={202} cy={126} r={22} fill={colors['warning-fill']} stroke={colors.warning} />
      <Path d="M202 115v13M202 136v0.5" stroke={colors.warning} strokeWidth={3.5} />
    </Illustration>
  );
}
