import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function ActivityIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M82 50v76" />
      <Circle cx={82} cy={50} r={8} fill={colors.highlight} />
      <Circle cx={82} cy={88} r={8} />
      <Circle cx={82} cy={126} r={8} />
      <Rect x={102} y={36} width={104} height={28} rx={8} />
      <Rect x={102} y={74} width={84} height={28} rx={8} />
      <Rect x={102} y={112} width={96} height={28} rx={8} />
      <Path d="M114 50h62M114 88h40M114 126h52" />
    </Illustration>
  );
}
