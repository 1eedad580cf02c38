import type { ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function ScheduleIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={62} y={30} width={156} height={112} rx={12} />
      <Line x1={62} y1={54} x2={218} y2={54} />
      <Line x1={98} y1={22} x2={98} y2={38} />
      <Line x1={182} y1={22} x2={182} y2={38} />
      <Rect x={78} y={68} width={44} height={14} rx={5} fill={colors['chart-2']} stroke="none" />
      <Rect x={114} y={91} width={52} height={14} rx={5} fill={colors.primary} stroke="none" />
      <Circle cx={166} cy={98} r={9} />
      <Rect x={162} y={114} width={42} height={14} rx={5} strokeDasharray="3 5" />
    </Illustration>
  );
}
