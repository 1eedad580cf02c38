import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;

/** Returns a minimum width that grows with the text size, so a wrapping row reflows for large text. */
export function useTextMinWidth(points: number): { minWidth: number } {
  const { fontScale } = useWindowDimensions();
  return { minWidth: points * Math.min(fontScale, MAX_TEXT_SCALE) };
}
