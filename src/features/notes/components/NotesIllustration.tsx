import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function NotesIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Rect x={82} y={28} width={100} height={120} rx={10} />
      <Path d="M74 50h16M74 75h16M74 100h16M74 125h16" fill="none" />
      <Rect x={104} y={46} width={44} height={12} rx={4} fill={colors['info-fill']} />
      <Path d="M104 76h58M104 94h50M104 112h30" fill="none" />
      <Path d="M160 114l48-54 13 12-48 54-18 6z" fill={colors.highlight} />
      <Path d="M160 114l13 12M200 69l13 12" fill="none" />
    </Illustration>
  );
}
