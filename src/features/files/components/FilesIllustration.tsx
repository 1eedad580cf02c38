import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function FilesIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M78 62a6 6 0 0 1 6-6h30l10 10h72a6 6 0 0 1 6 6v62H78z" fill={colors['info-fill']} />
      <G transform="rotate(-8 122 70)">
        <Path d="M100 28l7 5 8-5 7 5 8-5 7 5 7-5v84h-44z" />
        <Path d="M109 48h26M109 58h18M109 68h26" />
      </G>
      <G transform="rotate(7 166 72)">
        <Rect x={142} y={36} width={50} height={72} rx={4} />
        <Path d="M151 50h32M151 59h20" />
        <Circle cx={176} cy={73} r={7} fill={colors.highlight} />
      </G>
      <Path d="M68 92a6 6 0 0 1 6-7h132a6 6 0 0 1 6 7l-8 45a6 6 0 0 1-6 5H82a6 6 0 0 1-6-5z" />
      <Path d="M124 112h32" />
    </Illustration>
  );
}
