import type { ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function RecallsIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Line x1={56} y1={140} x2={224} y2={140} />
      <Rect x={84} y={36} width={88} height={104} rx={8} />
      <Path d="M84 60h88M96 48h20" />
      <Circle cx={158} cy={48} r={3} />
      <Circle cx={128} cy={100} r={26} />
      <Circle cx={128} cy={100} r={17} fill={colors['info-fill']} />
      <Line x1={198} y1={98} x2={216} y2={118} strokeWidth={6} />
      <Circle cx={184} cy={82} r={22} fill={colors.highlight} />
      <Path d="M184 71v13M184 92v1" strokeWidth={3} />
    </Illustration>
  );
}
