import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

const DIGIT_POSITIONS = [110, 122, 134, 146, 158, 170];

export function MailIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M82 76 140 36l58 40v60H82z" />
      <Rect x={96} y={34} width={88} height={80} rx={6} />
      <Path d="M110 52h34" />
      {DIGIT_POSITIONS.map(x => (
        <Circle key={x} cx={x} cy={72} r={3} fill={colors.primary} />
      ))}
      <Path d="m82 76 58 36 58-36v60a6 6 0 0 1-6 6H88a6 6 0 0 1-6-6z" />
      <Circle cx={186} cy={38} r={11} fill={colors.highlight} />
    </Illustration>
  );
}
