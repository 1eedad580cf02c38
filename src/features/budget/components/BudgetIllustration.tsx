import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function BudgetIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M72 36h76v104l-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7-9.5-7-9.5 7z" />
      <Path d="M86 56h32M86 72h46M86 86h38M86 110h24" />
      <Circle cx={176} cy={98} r={40} />
      <Path d="M176 98V58a40 40 0 0 1 34.6 60z" fill={colors.primary} />
      <Path d="M176 98l34.6 20a40 40 0 0 1-44.9 18.6z" fill={colors.highlight} />
      <Circle cx={176} cy={98} r={20} />
    </Illustration>
  );
}
