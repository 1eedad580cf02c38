import {
  computeNoise,
  drawBackground,
  drawGrid,
  drawRect,
  pickColor,
  repeatMarkup,
  SHADOW,
  type Drawing,
} from './svg';

const OAK_COLORS = ['#d9b383', '#cfa572', '#e0bf93', '#c69a66', '#d4ad7c'];

export function drawTiles(colors: string[], width: number, height: number): string {
  const tiles = drawGrid(Math.ceil(540 / Math.min(width, height)), (column, row) =>
    drawRect(
      [column * width + 1, row * height + 1, width - 2, height - 2],
      pickColor(colors, column, row),
      'rx="2"',
    ),
  );
  return `${drawBackground('#e6e0d4')}<g filter="url(#glaze)">${tiles}</g>`;
}

function drawHerringbone(): string {
  const planks = drawGrid(22, (column, row) => {
    const x = (row - 8) * 34 + (column - 4) * 136;
    const y = (row - 8) * 34 - (column - 4) * 136;
    const drawPlank = (transform: string, seed: number): string =>
      `<g transform="${transform}">${drawRect([0, 0, 135, 33], pickColor(OAK_COLORS, column, row, seed), 'filter="url(#grain)"')}</g>`;
    return (
      drawPlank(`translate(${x} ${y})`, 1) +
      drawPlank(`translate(${x + 33} ${y + 34}) rotate(90)`, 2)
    );
  });
  return `${drawBackground('#80603c')}<g transform="translate(180 200) rotate(45)">${planks}</g>`;
}

function drawTerrazzo(): string {
  const colors = ['#c8714f', '#e2b48c', '#7f9a86', '#35495c', '#d9cdbb', '#e8c8b4'];
  const chips = drawGrid(16, (column, row) => {
    const radius = 2 + computeNoise(column, row, 1) ** 3 * 19;
    const points = repeatMarkup(6, corner => {
      const angle = corner * 1.05 + computeNoise(column, row, corner);
      const distance = radius * (0.6 + computeNoise(row, corner, column) * 0.5);
      return `${Math.cos(angle) * distance},${Math.sin(angle) * distance} `;
    });
    const x = (column + computeNoise(column, row, 2) * 0.7) * 27;
    const y = (row + computeNoise(column, row, 3) * 0.7) * 27;
    return `<polygon transform="translate(${x} ${y})" points="${points}" fill="${pickColor(colors, row, column)}"/>`;
  });
  return drawBackground('#f4ede2') + chips;
}

function drawHexagons(): string {
  const colors = ['#c4704b', '#b9623f', '#cf8058', '#d58f68', '#bd6a48'];
  const tiles = drawGrid(9, (column, row) => {
    const x = column * 80 + (row % 2) * 40;
    return `<path transform="translate(${x} ${row * 69})" d="M0-44l38 22v44L0 44l-38-22v-44z" fill="${pickColor(colors, column, row)}"/>`;
  });
  return `${drawBackground('#eadfce')}<g filter="url(#glaze)">${tiles}</g>`;
}

function drawScallops(): string {
  const colors = ['#3f7f95', '#5a9aab', '#2f687f', '#7fb5bf', '#4b8c9f'];
  const tiles = drawGrid(14, (column, index) => {
    const row = 11 - index;
    return `<circle cx="${column * 72 + (row % 2) * 36}" cy="${row * 36}" r="36" stroke="#eef2ee" stroke-width="2.5" fill="${pickColor(colors, column, row)}"/>`;
  });
  return `<g filter="url(#glaze)">${tiles}</g>`;
}

function drawMarble(): string {
  const veins = repeatMarkup(11, index => {
    const color = index % 3 === 0 ? '#b89a63' : '#8b9097';
    return `<path d="M-80 ${index * 62 - 60}L460 ${index * 50 - 300}" stroke="${color}" stroke-width="${0.8 + computeNoise(index) ** 3 * 9}" opacity="${0.3 + computeNoise(index, 1) * 0.45}"/>`;
  });
  return `${drawBackground('#f1eee9')}<g filter="url(#vein)">${veins}</g>`;
}

function drawPaintCards(): string {
  const strips = [
    ['#f1dccd', '#e2b59a', '#cb8a66', '#a85f3e'],
    ['#f6efdf', '#ead9b4', '#d6b97d', '#b8924b'],
    ['#dbe4ea', '#a9bfcd', '#6c8ba1', '#35495c'],
    ['#e3e9dd', '#bccab4', '#8da58b', '#55705c'],
  ];
  const cards = strips.map((colors, index) => {
    const swatches = colors.map((color, row) => drawRect([-39, row * 74 - 375, 78, 70], color));
    return `<g transform="translate(150 430) rotate(${index * 13 - 15})">${drawRect([-44, -380, 88, 400], '#fff', `rx="6" ${SHADOW}`)}${swatches.join('')}</g>`;
  });
  return `${drawBackground('#d8c9b6')}${cards.join('')}<circle cx="150" cy="425" r="8" fill="url(#brass)"/>`;
}

function drawBrushStrokes(): string {
  const strokes = ['#b7c6b8', '#7f9a86', '#e2cfae', '#35495c'].map((color, index) =>
    drawRect([38 + (index % 2) * 16, 42 + index * 72, 270, 58], color, 'rx="8"'),
  );
  return `${drawBackground('#f3efe7')}<g filter="url(#rough)">${strokes.join('')}</g>`;
}

export const MATERIAL_DRAWINGS: Record<string, Drawing> = {
  zellige: {
    height: 360,
    markup: drawTiles(['#3f6f5c', '#4f806b', '#35604f', '#6a9580', '#467764'], 60, 60),
  },
  'blush-tile': {
    height: 450,
    markup: drawTiles(['#e3b7a6', '#dba693', '#ebc6b7', '#d59d8a'], 36, 150),
  },
  herringbone: { height: 480, markup: drawHerringbone() },
  terrazzo: { height: 360, markup: drawTerrazzo() },
  terracotta: { height: 450, markup: drawHexagons() },
  scallops: { height: 360, markup: drawScallops() },
  marble: { height: 270, markup: drawMarble() },
  'paint-cards': { height: 480, markup: drawPaintCards() },
  'brush-strokes': { height: 360, markup: drawBrushStrokes() },
};
