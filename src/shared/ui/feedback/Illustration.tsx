import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G } from 'react-native-svg';

import { useThemeColors } from '../theme/colors';

/**
 * The backdrop and stroke style of every illustration. Children are SVG shapes on a 280 × 170
 * canvas; they inherit a primary outline and a card fill.
 */
export function Illustration({ children }: { children: ReactNode }): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center">
      <Svg width={280} height={170} viewBox="0 0 280 170">
        <Ellipse cx={140} cy={88} rx={138} ry={78} fill={colors['info-fill']} opacity={0.55} />
        <G
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={colors.card}
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
