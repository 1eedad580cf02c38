import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function TodosIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={88} y={30} width={104} height={120} rx={10} />
      <Rect x={118} y={22} width={44} height={16} rx={5} fill={colors['info-fill']} />
      <Circle cx={110} cy={62} r={9} fill={colors.highlight} />
      <Circle cx={110} cy={92} r={9} />
      <Circle cx={126} cy={120} r={7} />
      <Path d="M106 62l3 3 5-6M128 62h46M128 92h38M142 120h30" fill="none" />
    </Illustration>
  );
}
