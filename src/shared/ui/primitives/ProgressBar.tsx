import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { clamp } from '@/shared/domain/decimal';

import { useThemeColors, type ColorName } from '../theme/colors';

interface ProgressBarProps {
  label: string;
  /** The filled fraction, from 0 to 1. */
  value: number;
  /** A second fraction drawn faintly behind `value`, such as a forecast. */
  projectedValue?: number;
  color?: ColorName;
}

function toPercent(fraction: number): number {
  return Math.round(clamp(fraction, 0, 1) * 100);
}

export function ProgressBar({
  label,
  value,
  projectedValue = 0,
  color = 'primary',
}: ProgressBarProps): ReactNode {
  const backgroundColor = useThemeColors()[color];
  const getFillStyle = (fraction: number): { width: DimensionValue; backgroundColor: string } => ({
    width: `${toPercent(fraction)}%`,
    backgroundColor,
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(value)}
      className="h-2 overflow-hidden rounded-full bg-muted"
    >
      <View className="absolute h-2 opacity-30" style={getFillStyle(projectedValue)} />
      <View className="h-2" style={getFillStyle(value)} />
    </View>
  );
}
