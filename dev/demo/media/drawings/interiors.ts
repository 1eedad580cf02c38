import { drawTiles } from './materials';
import { drawBackground, drawRect, repeatMarkup, SHADOW, type Drawing } from './svg';

const WHITE_TILE_COLORS = ['#f5f1e8', '#efeadf', '#f9f6ef', '#ebe5d8'];
const BRASS = 'url(#brass)';
const OAK = '#cfa572';
const GRAIN = 'filter="url(#grain)"';

function drawDoor([x, y, width, height]: [number, number, number, number], color: string): string {
  const rail = Math.min(width, height) * 0.15;
  const panel = [x + rail, y + rail, width - 2 * rail, height - 2 * rail] as const;
  return `${drawRect([x, y, width, height], color, 'rx="1"')}${drawRect([...panel], '#000', 'opacity=".07"')}
    <path d="M${panel[0]} ${panel[1] + panel[3]}V${panel[1]}h${panel[2]}" fill="none" stroke="#000" stroke-opacity=".2" stroke-width="${rail / 7}"/>`;
}

function drawPlant(x: number, y: number, scale: number, potColor: string): string {
  const stems = repeatMarkup(5, stem => {
    const leaves = repeatMarkup(5, leaf => {
      const angle = leaf % 2 ? 42 : -42;
      return `<ellipse transform="translate(0 ${-26 - leaf * 11}) rotate(${angle})" cy="-9" rx="4.5" ry="10" fill="${stem % 2 ? '#55705c' : '#6f8f70'}"/>`;
    });
    return `<g transform="translate(0 -26) rotate(${stem * 19 - 38}) scale(${1 - Math.abs(stem - 2) * 0.13})"><path d="M0 0v-72" stroke="#4c5f45"/>${leaves}</g>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})" ${SHADOW}>${stems}<path d="M-8-40h16c0 10 11 12 11 25 0 9-5 15-9 15h-20c-4 0-9-6-9-15 0-13 11-15 11-25z" fill="${potColor}"/></g>`;
}

function drawBowl(x: number, y: number, radius: number, color: string): string {
  return `<path d="M${x - radius} ${y - radius * 0.7}a${radius} ${radius * 0.72} 0 0 0 ${radius * 2} 0z" fill="${color}" ${SHADOW}/>`;
}

function drawPendant(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y + radius * 0.5}" r="${radius * 2.2}" fill="url(#glow)"/>
    <path d="M${x} 0v${y - radius}" stroke="#15201f" stroke-width="2"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.28}" fill="#fff6dc"/>
    ${drawRect([x - 6, y - radius - 12, 12, 16], BRASS, 'rx="2"')}
    <path d="M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0z" fill="${BRASS}"/>`;
}

function drawFaucet(x: number, y: number, height: number): string {
  return `<path d="M${x} ${y}v${-height}a14 14 0 0 1 28 0v9M${x} ${y - 12}h-12" fill="none" stroke="#c39a4d" stroke-width="5" stroke-linecap="round" ${SHADOW}/>`;
}

function drawShelf(y: number): string {
  return `<g ${SHADOW}>${drawRect([24, y, 312, 10], OAK, GRAIN)}</g>`;
}

function drawKitchen(): string {
  const cabinets = repeatMarkup(
    4,
    index =>
      drawDoor([index * 90 + 1, 282, 88, 128], '#8fa58e') +
      drawRect([index * 90 + (index % 2 ? 6 : 80), 296, 4, 36], BRASS, `rx="2" ${SHADOW}`),
  );
  return `${drawTiles(WHITE_TILE_COLORS, 30, 30)}${drawPlant(80, 128, 0.9, '#c8714f')}
    ${drawBowl(170, 128, 24, '#35495c')}${drawRect([232, 92, 24, 36], '#d6b97d', `rx="5" ${SHADOW}`)}
    ${drawRect([266, 102, 28, 26], '#8fa58e', `rx="5" ${SHADOW}`)}${drawShelf(128)}
    ${drawRect([272, 196, 50, 72], '#b9834f', `rx="12" ${SHADOW}`)}${drawBowl(66, 268, 28, '#c8714f')}
    ${drawFaucet(172, 266, 50)}${drawRect([0, 278, 360, 150], '#4d5f4f')}${cabinets}
    ${drawRect([0, 266, 360, 14], '#faf8f4', SHADOW)}${drawRect([0, 426, 360, 24], OAK, GRAIN)}`;
}

function drawShelves(): string {
  return `${drawBackground('#e9dccb', 'filter="url(#glaze)"')}${drawPlant(270, 150, 1.1, '#f7f3ea')}
    ${drawBowl(86, 150, 36, '#c8714f')}${drawRect([150, 96, 34, 54], '#35495c', `rx="9" ${SHADOW}`)}${drawShelf(150)}
    <circle cx="96" cy="244" r="46" fill="#f7f3ea" ${SHADOW}/><circle cx="96" cy="244" r="30" fill="#ece5d6"/>
    ${drawRect([168, 252, 32, 38], '#8fa58e', `rx="7" ${SHADOW}`)}${drawBowl(270, 290, 40, '#b8924b')}${drawShelf(290)}`;
}

function drawNavyDoors(): string {
  return `${drawBackground('#141d29')}${drawDoor([-60, 40, 238, 460], '#2c4058')}${drawDoor([182, 40, 238, 460], '#2c4058')}
    ${drawRect([0, 0, 360, 34], '#f1eee9', SHADOW)}
    ${repeatMarkup(2, index => drawRect([154 + index * 41, 100, 11, 150], BRASS, `rx="5" ${SHADOW}`))}`;
}

function drawPendants(): string {
  const panels = repeatMarkup(12, index => drawRect([index * 30, 0, 2, 540], '#1d302e'));
  return `${drawBackground('#28413e')}${panels}${drawPendant(110, 190, 54)}${drawPendant(256, 280, 54)}
    ${drawPlant(84, 470, 1, '#e9dccb')}${drawBowl(240, 470, 40, '#c8714f')}
    ${drawRect([0, 484, 360, 60], OAK, GRAIN)}${drawRect([0, 470, 360, 16], '#f1eee9', SHADOW)}`;
}

function drawArch(): string {
  return `${drawBackground('#f1e6d8')}<path d="M70 440V200a110 110 0 0 1 220 0v240z" fill="#c98263"/>
    ${drawRect([0, 436, 360, 110], OAK, GRAIN)}${drawRect([0, 424, 360, 14], '#faf6ee')}
    ${drawPendant(180, 170, 34)}<path d="M112 384l-10 84m146-84 10 84" stroke="#6b4a2b" stroke-width="7" stroke-linecap="round"/>
    ${drawRect([84, 372, 192, 14], '#8a6038', `rx="4" ${SHADOW}`)}${drawPlant(146, 372, 1.25, '#f7f3ea')}
    ${drawRect([200, 362, 56, 10], '#35495c')}${drawRect([205, 353, 48, 9], '#e2cfae')}`;
}

function drawVanity(): string {
  const flutes = repeatMarkup(24, index => drawRect([64 + index * 10, 326, 1.5, 92], '#8a6038'));
  return `${drawTiles(['#b7c6b8', '#aabdad', '#c3d0c3', '#a2b6a6'], 20, 80)}
    <circle cx="180" cy="130" r="84" fill="#e8eeee" stroke="#c39a4d" stroke-width="5" ${SHADOW}/>
    <path d="M128 140l62-62m-44 80 76-76" stroke="#fff" stroke-width="9" stroke-linecap="round" opacity=".7"/>
    ${drawFaucet(156, 300, 40)}${drawBowl(180, 318, 50, '#fdfcf9')}${drawPlant(272, 316, 0.62, '#c8714f')}
    ${drawRect([56, 324, 248, 96], '#c69a66', `rx="3" ${SHADOW}`)}${flutes}
    ${drawRect([50, 314, 260, 12], '#f1eee9', SHADOW)}${drawRect([0, 456, 360, 24], '#e9e2d5')}`;
}

export const INTERIOR_DRAWINGS: Record<string, Drawing> = {
  'sage-kitchen': { height: 450, markup: drawKitchen() },
  shelves: { height: 340, markup: drawShelves() },
  'navy-doors': { height: 420, markup: drawNavyDoors() },
  pendants: { height: 540, markup: drawPendants() },
  arch: { height: 520, markup: drawArch() },
  vanity: { height: 480, markup: drawVanity() },
};
