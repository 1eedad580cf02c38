import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { TimelineSpan } from '../../domain/timelineScale';
import { toPercent, TRANSITION } from './timelineStyle';

interface PhaseBarProps {
  span: TimelineSpan;
  className: string;
}

export function PhaseBar({ span: { start, end }, className }: PhaseBarProps): ReactNode {
  const position = useAnimatedStyle(() => ({
    left: withTiming(toPercent(start), TRANSITION),
    width: withTiming(toPercent(end - start), TRANSITION),
  }));
  return (
    <Animated.View style={[styles.bar, position]}>
      <View className={clsx('flex-1 rounded-[6px]', className)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 3, height: 18, minWidth: 6 },
});
