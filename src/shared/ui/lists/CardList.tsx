import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';

/** A card of rows. Each row draws its own top divider; the card clips the first one. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      <View className="-mt-px">{children}</View>
    </Card>
  );
}

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that consecutive rows look like one `CardList`. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  return (
    <View
      className={clsx(
        'mx-gutter overflow-hidden border-x border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <View className={isFirst ? '-mt-px' : 'mt-0'}>{children}</View>
    </View>
  );
}
