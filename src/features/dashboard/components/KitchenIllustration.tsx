import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function KitchenIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M22 146h236" />
      <Rect x={40} y={38} width={47} height={108} rx={6} />
      <Path d="M40 78h47M78 54v15M78 88v21" fill="none" />
      <Rect x={95} y={32} width={61} height={36} rx={4} />
      <Path d="M125.5 32v36M120 55v7M131 55v7M202 16v25" fill="none" />
      <Path d="M187 56a15 15 0 0 1 30 0z" fill={colors.highlight} />
      <Path d="M141 97V85a6.5 6.5 0 0 1 13 0" fill="none" />
      <Rect x={95} y={104} width={97} height={42} />
      <Path d="M127 104v42M160 104v42M106 113h10M138 113h10M171 113h10" fill="none" />
      <Path d="M192 146h47v-42" fill="none" strokeDasharray="4 4" />
      <Path d="M215 118v14M208 125h14" fill="none" />
      <Rect x={92} y={97} width={150} height={7} rx={2} fill={colors.primary} />
    </Illustration>
  );
}
