import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

/** An order confirmation that rises from its envelope, beside a parcel. */
export function MailIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M40 142h200" />
      <Path d="M62 78l56-40 56 40v64H62z" fill={colors['info-fill']} />
      <Rect x={78} y={30} width={80} height={84} rx={6} />
      <Path d="M91 48h34M91 61h54M91 74h42" />
      <Path d="M62 78l56 36 56-36v64H62z" />
      <Path d="M62 142l42-37M174 142l-42-37" />
      <Rect x={184} y={100} width={46} height={42} rx={3} fill={colors.highlight} />
      <Path d="M200 100h14v15h-14z" />
      <Circle cx={160} cy={34} r={14} fill={colors.primary} />
      <Path d="m154 34 4.5 4.5 8-9" stroke={colors.card} strokeWidth={2.5} fill="none" />
    </Illustration>
  );
}
