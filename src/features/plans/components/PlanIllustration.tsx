import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function PlanIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M44 142h192" />
      <Path d="M168 92h46v50h-46z" fill={colors['accent-fill']} />
      <Path d="M168 70l54 22h-54z" fill={colors.accent} />
      <Path d="M76 76l46-40 46 40v66H76z" />
      <Path d="M66 84l56-49 56 49" fill="none" strokeWidth={4} />
      <Path d="M90 142v-34h24v34z" fill={colors.highlight} />
      <Rect x={130} y={100} width={24} height={22} rx={2} fill={colors['info-fill']} />
      <Rect x={180} y={104} width={22} height={18} rx={2} />
      <Circle cx={122} cy={72} r={9} fill={colors['info-fill']} />
      <Path d="M214 36l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={colors.highlight} />
      <Path d="M54 50v12M48 56h12" />
    </Illustration>
  );
}
