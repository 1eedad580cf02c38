import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONE_COLORS, TONE_FILL_CLASSES, type Tone } from '../theme/tones';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TONE_FILL_CLASSES[tone],
      )}
    >
      {icon && <Icon icon={icon} color={TONE_COLORS[tone]} size={12} />}
      <Text variant="labelStrong" color={TONE_COLORS[tone]} className="shrink">
        {label}
      </Text>
    </View>
  );
}
