/** Drawings are 360 units wide. */
export const DRAWING_WIDTH = 360;

export interface Drawing {
  height: number;
  markup: string;
}

/** Returns the same number, from 0 to 1, for the same `seeds`. */
export function computeNoise(...seeds: number[]): number {
  const value = Math.sin(seeds.reduce((total, seed) => total * 31.7 + seed, 1.3)) * 43758.5453;
  return value - Math.floor(value);
}

export function pickColor(colors: readonly string[], ...seeds: number[]): string {
  return colors[Math.floor(computeNoise(...seeds) * colors.length)] ?? 'none';
}

export function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function drawGrid(size: number, draw: (column: number, row: number) => string): string {
  return repeatMarkup(size, row => repeatMarkup(size, column => draw(column - 1, row - 1)));
}

export function drawRect(
  [x, y, width, height]: [x: number, y: number, width: number, height: number],
  fill: string,
  attributes = '',
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

export function drawBackground(fill: string, attributes = ''): string {
  return drawRect([0, 0, DRAWING_WIDTH, 600], fill, attributes);
}

export const SHADOW = 'filter="url(#shadow)"';

function defineTexture(id: string, frequency: string, matrix: string): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="7"/>
    <feColorMatrix values="${matrix}"/><feComposite in2="SourceGraphic" operator="atop"/></filter>`;
}

const DEFINITIONS = `
  <linearGradient id="brass"><stop stop-color="#9c7430"/><stop offset=".35" stop-color="#f0d391"/><stop offset="1" stop-color="#a87d35"/></linearGradient>
  <linearGradient id="daylight" x2="1" y2="1"><stop stop-color="#fff" stop-opacity=".16"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".14"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#ffe2a3" stop-opacity=".7"/><stop offset="1" stop-color="#ffe2a3" stop-opacity="0"/></radialGradient>
  <filter id="shadow" x="-1" y="-1" width="3" height="3"><feDropShadow dx="2" dy="4" stdDeviation="3" flood-opacity=".25"/></filter>
  <filter id="rough"><feTurbulence type="fractalNoise" baseFrequency=".015 .25" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="22" xChannelSelector="R" yChannelSelector="G"/></filter>
  <filter id="vein"><feTurbulence type="fractalNoise" baseFrequency=".012" numOctaves="5" seed="4"/><feDisplacementMap in="SourceGraphic" scale="90" xChannelSelector="R" yChannelSelector="G"/><feGaussianBlur stdDeviation=".5"/></filter>
  ${defineTexture('grain', '.012 .45', '0 0 0 0 .25 0 0 0 0 .12 0 0 0 0 .04 1.1 0 0 0 -.38')}
  ${defineTexture('glaze', '.025', '0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 .3 0 0 0 -.12')}`;

export function toSvgDocument({ height, markup }: Drawing): string {
  return `<svg viewBox="0 0 ${DRAWING_WIDTH} ${height}" style="position:fixed;inset:0" font-family="sans-serif">
    <defs>${DEFINITIONS}</defs>${markup}${drawBackground('url(#daylight)')}</svg>`;
}
