import type { RoomDimensions } from './roomAreas';

export type Point = readonly [x: number, y: number];
export type FloorPattern = 'plain' | 'planks' | 'tiles';

/** Feet from the back corner: along the length, along the width, and up. */
type RoomPoint = readonly [x: number, y: number, z: number];

const PLACEHOLDER_FT = { length: 12, width: 10, height: 8 };
const AXIS_ANGLE_RADIANS = (23 * Math.PI) / 180;
const AXIS_X = Math.cos(AXIS_ANGLE_RADIANS);
const AXIS_Y = Math.sin(AXIS_ANGLE_RADIANS);
const PATTERN_LINE_COUNT = 8;

interface DiagramOptions {
  frame: { x: number; y: number; width: number; height: number };
  pattern: FloorPattern;
  isDiagonal: boolean;
}

export interface DiagramGeometry {
  floor: Point[];
  ceiling: Point[];
  walls: Point[][];
  openings: Point[][];
  floorLines: Point[][];
  /** The middle of the edge that each dimension measures. */
  anchors: Record<'lengthFt' | 'widthFt' | 'heightFt', Point>;
}

function listOffsets(extent: number, spacing: number): number[] {
  const intervalCount = Math.max(Math.round(extent / spacing), 2);
  return Array.from(
    { length: intervalCount - 1 },
    (_, index) => ((index + 1) * extent) / intervalCount,
  );
}

function listFloorLines(
  length: number,
  width: number,
  { pattern, isDiagonal }: DiagramOptions,
): RoomPoint[][] {
  if (pattern === 'plain') {
    return [];
  }
  const spacing = Math.max(length, width) / PATTERN_LINE_COUNT;
  if (isDiagonal) {
    const lines = listOffsets(length + width, spacing * Math.SQRT2).map(sum =>
      [Math.min(sum, length), Math.max(sum - width, 0)].map((x): RoomPoint => [x, sum - x, 0]),
    );
    const mirroredLines = lines.map(line => line.map(([x, y]): RoomPoint => [length - x, y, 0]));
    return pattern === 'tiles' ? [...lines, ...mirroredLines] : lines;
  }
  const lengthwise = listOffsets(width, spacing).map((y): RoomPoint[] => [
    [0, y, 0],
    [length, y, 0],
  ]);
  const crosswise = listOffsets(length, spacing).map((x): RoomPoint[] => [
    [x, 0, 0],
    [x, width, 0],
  ]);
  return pattern === 'tiles' ? [...lengthwise, ...crosswise] : lengthwise;
}

/** Projects the floor and the two far walls at one scale, as large as `options.frame` allows. */
export function computeDiagramGeometry(
  room: RoomDimensions,
  options: DiagramOptions,
): DiagramGeometry {
  const length = room.lengthFt ?? PLACEHOLDER_FT.length;
  const width = room.widthFt ?? PLACEHOLDER_FT.width;
  const height = room.heightFt ?? PLACEHOLDER_FT.height;
  const { frame } = options;

  const spanX = (length + width) * AXIS_X;
  const spanY = (length + width) * AXIS_Y + height;
  const scale = Math.min(frame.width / spanX, frame.height / spanY);
  const originX = frame.x + (frame.width - spanX * scale) / 2 + width * AXIS_X * scale;
  const originY = frame.y + (frame.height - spanY * scale) / 2 + height * scale;
  const projectPoint = ([x, y, z]: RoomPoint): Point => [
    originX + (x - y) * AXIS_X * scale,
    originY + ((x + y) * AXIS_Y - z) * scale,
  ];

  const traceLevel = (z: number): Point[] =>
    (
      [
        [0, 0, z],
        [length, 0, z],
        [length, width, z],
        [0, width, z],
      ] as const
    ).map(projectPoint);
  // `left` to `right` and `bottom` to `top` are fractions of the wall.
  const traceWall = (side: 'left' | 'right', [left, right]: Point, [bottom, top]: Point): Point[] =>
    (
      [
        [left, bottom],
        [right, bottom],
        [right, top],
        [left, top],
      ] as const
    ).map(([along, up]) =>
      projectPoint(
        side === 'left' ? [0, along * width, up * height] : [along * length, 0, up * height],
      ),
    );
  const door = traceWall('left', [0.48, 0.74], [0, 0.76]);
  const window = traceWall('right', [0.32, 0.68], [0.36, 0.78]);

  return {
    floor: traceLevel(0),
    ceiling: traceLevel(height),
    walls: [traceWall('left', [0, 1], [0, 1]), traceWall('right', [0, 1], [0, 1])],
    openings: room.openingsSqFt > 0 ? [door, window] : [],
    floorLines: listFloorLines(length, width, options).map(line => line.map(projectPoint)),
    anchors: {
      lengthFt: projectPoint([length / 2, width, 0]),
      widthFt: projectPoint([length, width / 2, 0]),
      heightFt: projectPoint([length, 0, height / 2]),
    },
  };
}
