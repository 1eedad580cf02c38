import { computeDiagramGeometry, type DiagramGeometry } from '../domain/diagramGeometry';

const FRAME = { x: 0, y: 0, width: 200, height: 150 };

function computeGeometry(lengthFt: number, widthFt: number, heightFt: number): DiagramGeometry {
  return computeDiagramGeometry(
    { lengthFt, widthFt, heightFt, openingsSqFt: 20 },
    { frame: FRAME, pattern: 'tiles', isDiagonal: true },
  );
}

test('draws the floor edges in the proportion of length to width', () => {
  const [backX = 0, rightX = 0, , leftX = 0] = computeGeometry(18, 6, 8).floor.map(([x]) => x);
  expect((rightX - backX) / (backX - leftX)).toBeCloseTo(3);
});

test.each([
  [200, 1, 8],
  [2, 2, 200],
  [200, 200, 1],
])('keeps a room of %d × %d × %d ft inside the frame', (...dimensions) => {
  const { floor, walls, openings, floorLines } = computeGeometry(...dimensions);
  const outsidePoints = [floor, ...walls, ...openings, ...floorLines]
    .flat()
    .filter(([x, y]) => Math.min(x, y, FRAME.width - x, FRAME.height - y) < -0.001);
  expect(outsidePoints).toEqual([]);
});
