import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function OrderNextIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M99 58h98l-12 50h-75z" />
      <Path d="M72 42h23l19 82h70M124 74v20M147 74v20M170 74v20" fill="none" />
      <Circle cx={122} cy={137} r={7} />
      <Circle cx={176} cy={137} r={7} />
      <Circle cx={198} cy={52} r={18} fill={colors['success-fill']} stroke={colors.success} />
      <Path d="M190 52l6 6 10-11" fill="none" stroke={colors.success} />
    </Illustration>
  );
}
