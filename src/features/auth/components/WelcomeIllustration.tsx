import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

/** A staircase whose top step is still to be built, with its newel post in front. */
export function WelcomeIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M38 150h204" />
      <Path d="M92 150v-16h22v-13h18v-14h18V93h18V79h18v71z" />
      <Path d="M186 79V65h32v85h-32" fill="none" strokeDasharray="5 5" />
      <Path d="M202 102v14M195 109h14" />
      <Path d="M104 98v36M122 84v37M140 70v37M158 56v37M176 42v37M194 28v37" />
      <Path d="M86 112 206 19" strokeWidth={5} />
      <Rect x={72} y={96} width={18} height={54} rx={2} fill={colors.primary} />
      <Rect x={68} y={89} width={26} height={7} rx={2} />
      <Circle cx={81} cy={79} r={9} fill={colors.highlight} />
    </Illustration>
  );
}
