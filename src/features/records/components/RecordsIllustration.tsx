import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function RecordsIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Line x1={52} y1={142} x2={228} y2={142} />
      <G transform="rotate(-12 112 80)">
        <Rect x={96} y={34} width={30} height={70} rx={4} />
        <Rect x={101} y={39} width={20} height={15} rx={2} fill={colors.highlight} />
        <Rect x={101} y={59} width={20} height={15} rx={2} fill={colors['info-fill']} />
      </G>
      <Path d="M128 100V28l7 5 7-5 7 5 7-5 7 5 7-5v72z" />
      <Path d="M137 48h24M137 58h24M137 68h14" />
      <Circle cx={178} cy={70} r={16} fill={colors['success-fill']} />
      <Path d="m171 69 5 5 9-10" fill="none" />
      <Rect x={84} y={96} width={112} height={46} rx={4} />
      <Rect x={78} y={82} width={124} height={18} rx={4} fill={colors['info-fill']} />
      <Rect x={124} y={112} width={32} height={12} rx={6} />
    </Illustration>
  );
}
