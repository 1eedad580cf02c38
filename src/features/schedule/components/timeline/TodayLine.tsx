import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useThemeColors } from '@/shared/ui';

import { toPercent } from './timelineStyle';

export function TodayLine({ fraction }: { fraction: number }): ReactNode {
  const colors = useThemeColors();
  const x = toPercent(fraction);
  return (
    <View aria-hidden className="absolute inset-x-4 inset-y-0">
      <Svg width="100%" height="100%">
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2="100%"
          stroke={colors.primary}
          strokeOpacity={0.6}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}
