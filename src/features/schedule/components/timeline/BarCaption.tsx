import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineSpan } from '../../domain/timelineScale';
import { toPercent } from './timelineStyle';

/** The least fraction of the track that a caption needs beside a bar. */
const MIN_CAPTION_WIDTH = 0.42;

interface BarCaptionProps {
  span: TimelineSpan;
  hasHandle: boolean;
  children: ReactNode;
}

/** Lays `children` out after the bar, or before it, or above it when neither side has room. */
export function BarCaption({ span, hasHandle, children }: BarCaptionProps): ReactNode {
  if (1 - span.end >= MIN_CAPTION_WIDTH) {
    return (
      <View
        className={clsx('items-start', hasHandle ? 'pl-7' : 'pl-2')}
        style={{ marginLeft: toPercent(span.end) }}
      >
        {children}
      </View>
    );
  }
  if (span.start >= MIN_CAPTION_WIDTH) {
    return (
      <View className="items-end pr-2" style={{ marginRight: toPercent(1 - span.start) }}>
        {children}
      </View>
    );
  }
  return <View className="items-start pb-7">{children}</View>;
}
