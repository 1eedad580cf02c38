import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function ReportIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={112} y={32} width={88} height={114} rx={6} transform="rotate(8 156 89)" />
      <Rect x={88} y={24} width={94} height={122} rx={6} />
      <Path d="M100 48l11-10 11 10v12h-22z" fill={colors['info-fill']} />
      <Path d="M131 46h38M131 56h24" fill="none" />
      <Rect x={100} y={72} width={19} height={19} rx={3} fill={colors.highlight} />
      <Rect x={125} y={72} width={19} height={19} rx={3} fill={colors['success-fill']} />
      <Rect x={150} y={72} width={19} height={19} rx={3} fill={colors.primary} />
      <Path d="M100 106h40M156 106h13M100 118h46M156 118h13M100 130h32M156 130h13" fill="none" />
    </Illustration>
  );
}
