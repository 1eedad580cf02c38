import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Illustration, useThemeColors } from '@/shared/ui';

export function TogetherIllustration(): ReactNode {
  const colors = useThemeColors();
  return (
    <Illustration>
      <Path d="M40 140h200" />
      <Path d="M100 140V70l40-36 40 36v70z" />
      <Path d="M90 79l50-45 50 45" fill="none" />
      <Path d="M129 140v-34h22v34z" fill={colors['info-fill']} />
      <Circle cx={140} cy={76} r={9} fill={colors['info-fill']} />
      <Path d="M52 140v-8a22 22 0 0 1 44 0v8z" fill={colors['info-fill']} />
      <Circle cx={74} cy={93} r={13} />
      <Path d="M184 140v-8a22 22 0 0 1 44 0v8z" />
      <Circle cx={206} cy={93} r={13} />
      <Path d="M192 89a14 14 0 0 1 28 0z" fill={colors.highlight} />
      <Path d="M188 89h36M206 75v7" />
    </Illustration>
  );
}
