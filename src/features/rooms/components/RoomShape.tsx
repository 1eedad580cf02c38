import type { ReactNode } from 'react';
import { G, Polygon, Polyline } from 'react-native-svg';

import type { Item } from '@/shared/domain/entities';
import { useThemeColors } from '@/shared/ui';

import type { DiagramGeometry, Point } from '../domain/diagramGeometry';

interface RoomShapeProps {
  geometry: DiagramGeometry;
  /** The surface to fill with the primary color. */
  surface?: Item['calcSurface'];
  /** An unmeasured room is a dashed outline. */
  isMeasured: boolean;
}

const toPointList = (points: readonly Point[]): string => points.join(' ');

/** The floor and walls of a room, for use inside an `Svg`. */
export function RoomShape({ geometry, surface = 'floor', isMeasured }: RoomShapeProps): ReactNode {
  const colors = useThemeColors();
  const getFill = (
    face: Item['calcSurface'],
    opacity: number,
  ): { fill: string; fillOpacity: number } => {
    if (!isMeasured) {
      return { fill: colors.muted, fillOpacity: opacity };
    }
    return { fill: face === surface ? colors.primary : colors['info-fill'], fillOpacity: opacity };
  };

  return (
    <G
      stroke={isMeasured ? colors.primary : colors['muted-foreground']}
      strokeDasharray={isMeasured ? undefined : '3 4'}
      strokeWidth={1.5}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {geometry.walls.map((wall, index) => (
        <Polygon
          key={index}
          points={toPointList(wall)}
          {...getFill('walls', index === 0 ? 0.8 : 0.55)}
        />
      ))}
      {geometry.openings.map((opening, index) => (
        <Polygon key={index} points={toPointList(opening)} fill={colors.card} />
      ))}
      <Polygon points={toPointList(geometry.floor)} {...getFill('floor', 0.88)} />
      {geometry.floorLines.map((line, index) => (
        <Polyline
          key={index}
          points={toPointList(line)}
          fill="none"
          stroke={colors.card}
          strokeOpacity={0.55}
          strokeWidth={1}
        />
      ))}
      {surface === 'ceiling' && (
        <Polygon points={toPointList(geometry.ceiling)} {...getFill('ceiling', 0.75)} />
      )}
    </G>
  );
}
