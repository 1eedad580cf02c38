import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function SearchIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={58} y={52} width={56} height={76} rx={6} />
      <Rect x={67} y={61} width={38} height={32} rx={3} fill={colors.highlight} />
      <Path d="M67 105h38M67 115h22" fill="none" />
      <Rect x={124} y={34} width={70} height={94} rx={6} />
      <Path d="M136 52h34M136 64h46M136 76h20" fill="none" />
      <Path d="M204 119l22 22" strokeWidth={7} fill="none" />
      <Circle cx={184} cy={99} r={28} fill={colors['info-fill']} />
      <Path d="M168 97a16 16 0 0 1 14-14" fill="none" />
    </Illustration>
  );
}
