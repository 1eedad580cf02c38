import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function RemindersIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M44 140h192" />
      <Path d="M86 56V36h14v9" />
      <Path d="M74 70l46-36 46 36v70H74z" />
      <Path d="M62 79l58-45 58 45" fill="none" />
      <Rect x={88} y={100} width={24} height={40} rx={3} fill={colors['info-fill']} />
      <Rect x={126} y={92} width={24} height={22} rx={3} fill={colors['info-fill']} />
      <Path d="M138 92v22M126 103h24" fill="none" />
      <Circle cx={196} cy={92} r={32} />
      <Path d="M181 102c4-4 4-9 4-14a11 11 0 0 1 22 0c0 5 0 10 4 14z" fill={colors.highlight} />
      <Path d="M192 107a4.5 4.5 0 0 0 8 0" fill="none" />
    </Illustration>
  );
}
