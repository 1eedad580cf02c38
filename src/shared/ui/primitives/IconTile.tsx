import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, TONE_FILL_CLASSES, type Tone } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactNode {
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-control',
        TONE_FILL_CLASSES[tone],
      )}
    >
      <Icon icon={icon} color={TONE_COLORS[tone]} />
    </View>
  );
}
