import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

import { computeDiagramGeometry } from '../domain/diagramGeometry';
import { RoomShape } from './RoomShape';

const GEOMETRY = computeDiagramGeometry(
  { lengthFt: 13, widthFt: 11, heightFt: 8, openingsSqFt: 35 },
  { frame: { x: 55, y: 8, width: 170, height: 122 }, pattern: 'planks', isDiagonal: false },
);

/** A room above a pulled-out tape measure. */
export function RoomsIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <RoomShape geometry={GEOMETRY} isMeasured />
      <Rect x={82} y={139} width={132} height={11} fill={colors['warning-fill']} />
      <Path
        d="M100 139v6M112 139v3M124 139v6M136 139v3M148 139v6M160 139v3M172 139v6M184 139v3M196 139v6M214 135v19"
        strokeWidth={1.5}
      />
      <Rect x={54} y={118} width={34} height={33} rx={11} />
      <Circle cx={71} cy={134.5} r={7} fill={colors['chart-3']} />
    </Illustration>
  );
}
