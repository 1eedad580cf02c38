import type { ReactNode } from 'react';
import { Circle, Line, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function DeliveriesIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Line x1={48} y1={136} x2={232} y2={136} />
      <Path d="M46 70h18M38 86h26M50 102h14" fill="none" />
      <Rect x={74} y={48} width={96} height={74} rx={6} />
      <Path d="M170 70h26l20 26v26h-46z" />
      <Path d="M180 80h12l11 15h-23z" fill={colors['info-fill']} />
      <Rect x={106} y={68} width={32} height={28} rx={3} fill={colors.highlight} />
      <Line x1={122} y1={68} x2={122} y2={78} />
      <Circle cx={102} cy={124} r={12} />
      <Circle cx={192} cy={124} r={12} />
    </Illustration>
  );
}
