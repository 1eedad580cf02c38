/** The distance in points between the card's edge and the area in which bars are drawn. */
export const TRACK_INSET = 16;

export const TRANSITION = { duration: 120 };

export function toPercent(fraction: number): `${number}%` {
  'worklet';
  return `${Math.round(fraction * 10_000) / 100}%`;
}
