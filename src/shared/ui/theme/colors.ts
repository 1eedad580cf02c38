import { useColorScheme } from 'nativewind';

import palette from './palette.json';

export type ThemeColors = typeof palette.light;
export type ColorName = keyof ThemeColors;

/** Returns token values for props that take no class name, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return palette[useColorScheme().colorScheme ?? 'light'];
}
