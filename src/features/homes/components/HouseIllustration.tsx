import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function HouseIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M36 146h208" />
      <Path d="M160 52V32h14v32" />
      <Path d="M82 80 134 36l52 44v66H82z" />
      <Path d="M70 88 134 33l64 55" fill="none" strokeWidth={5} />
      <Circle cx={134} cy={68} r={8} />
      <Path d="M98 146v-42a4 4 0 0 1 4-4h20a4 4 0 0 1 4 4v42z" fill={colors.primary} />
      <Rect x={142} y={100} width={30} height={26} rx={2} fill={colors.highlight} />
      <Path d="M157 100v26M142 113h30" />
      <Circle cx={216} cy={108} r={16} />
      <Path d="M216 146v-38m0 12 7-7" fill="none" />
      <Path d="M50 146v-20M60 146v-20M70 146v-20M46 134h36" />
    </Illustration>
  );
}
