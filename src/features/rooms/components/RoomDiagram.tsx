import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useThemeColors } from '@/shared/ui';

import { computeDiagramGeometry, type FloorPattern } from '../domain/diagramGeometry';
import type { CalculatorInputs } from '../domain/itemQuantity';
import { computeFloorArea, type RoomDimensions } from '../domain/roomAreas';
import { RoomShape } from './RoomShape';

const CANVAS = { width: 330, height: 136 };
// The margins hold the labels.
const FRAME = { x: 68, y: 2, width: 194, height: 124 };

const LABELS = [
  { field: 'lengthFt', offsetX: -8, offsetY: 17, textAnchor: 'end' },
  { field: 'widthFt', offsetX: 8, offsetY: 17, textAnchor: 'start' },
  { field: 'heightFt', offsetX: 8, offsetY: 4, textAnchor: 'start' },
] as const;

const PATTERNS: Record<CalculatorInputs['calcKind'], FloorPattern> = {
  none: 'plain',
  floor_area: 'plain',
  paint: 'plain',
  tile: 'tiles',
  flooring: 'planks',
};

/** Draws `room` to its proportions, with the surface and layout of `inputs` marked. */
export function RoomDiagram({
  room,
  inputs,
}: {
  room: RoomDimensions;
  inputs: CalculatorInputs;
}): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const colors = useThemeColors();
  const isMeasured = computeFloorArea(room) !== null;
  const pattern =
    isMeasured && inputs.calcSurface === 'floor' ? PATTERNS[inputs.calcKind] : 'plain';
  const geometry = computeDiagramGeometry(room, {
    frame: FRAME,
    pattern,
    isDiagonal: inputs.isDiagonal,
  });

  return (
    <View accessible role="img" aria-label={t('detail.diagram')}>
      <Svg width="100%" height={CANVAS.height} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <RoomShape geometry={geometry} surface={inputs.calcSurface} isMeasured={isMeasured} />
        {LABELS.map(({ field, offsetX, offsetY, textAnchor }) => {
          const lengthFt = room[field];
          const [x, y] = geometry.anchors[field];
          return (
            lengthFt !== null && (
              <SvgText
                key={field}
                x={x + offsetX}
                y={y + offsetY}
                textAnchor={textAnchor}
                fill={colors.foreground}
                fontSize={12}
                fontWeight="600"
              >
                {format.length(lengthFt)}
              </SvgText>
            )
          );
        })}
      </Svg>
    </View>
  );
}
