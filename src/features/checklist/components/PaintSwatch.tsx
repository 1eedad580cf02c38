import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/ui';

import { CATEGORY_ICONS } from './itemAppearance';

/** A tile of the `#RRGGBB` value `color`, or the paint icon when it is null. */
export function PaintSwatch({ color }: { color: string | null }): ReactNode {
  return color ? (
    <View
      className="h-10 w-10 rounded-control border border-border"
      style={{ backgroundColor: color }}
    />
  ) : (
    <IconTile icon={CATEGORY_ICONS.paint} />
  );
}
