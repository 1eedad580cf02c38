import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/features/checklist';
import { Icon } from '@/shared/ui';

interface PaintSampleProps {
  /** A `#RRGGBB` value. Null shows the paint icon. */
  color: string | null;
  className: string;
}

export function PaintSample({ color, className }: PaintSampleProps): ReactNode {
  return color ? (
    <View className={className} style={{ backgroundColor: color }} />
  ) : (
    <View className={clsx('items-center justify-center bg-muted', className)}>
      <Icon icon={CATEGORY_ICONS.paint} />
    </View>
  );
}
