import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function ProfessionalsIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={62} y={42} width={156} height={96} rx={10} />
      <Path d="M82 124c0-12 10-18 22-18s22 6 22 18z" fill={colors['info-fill']} />
      <Circle cx={104} cy={86} r={15} />
      <Path d="M87 80a17 17 0 0 1 34 0z" fill={colors.highlight} />
      <Path d="M82 80h44M104 63v8M144 74h54M144 90h38M144 112h46" />
    </Illustration>
  );
}
