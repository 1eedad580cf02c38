import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function InspirationIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <G transform="rotate(-10 84 92)">
        <Rect x={54} y={52} width={62} height={78} rx={6} />
        <Path d="M54 72h62M54 91h62M54 110h62M85 52v20M70 72v19M100 72v19M85 91v19M70 110v20M100 110v20" />
      </G>
      <G transform="rotate(10 198 92)">
        <Rect x={172} y={50} width={52} height={82} rx={6} />
        <Rect x={172} y={70} width={52} height={20} fill={colors['info-fill']} />
        <Rect x={172} y={90} width={52} height={20} fill={colors['primary-soft']} />
      </G>
      <Rect x={104} y={34} width={72} height={100} rx={8} />
      <Circle cx={140} cy={94} r={7} fill={colors.highlight} />
      <Path d="M140 34v34M119 92a21 21 0 0 1 42 0z" fill={colors['info-fill']} />
      <Path d="M118 114h44M118 122h26" />
    </Illustration>
  );
}
