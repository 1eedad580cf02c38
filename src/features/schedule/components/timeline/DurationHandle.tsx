import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DatedPhase } from '../../domain/schedule';
import { MAX_DURATION_DAYS, MIN_DURATION_DAYS } from '../../domain/scheduleDates';
import { TRANSITION } from './timelineStyle';

const TOUCH_TARGET_SIZE = 44;
const PRESSED_SCALE = 1.25;

/** Keeps a short bar visible beside the handle. */
const HANDLE_OFFSET = 8;

/** On a long project one day would otherwise be narrower than a finger can control. */
const MIN_POINTS_PER_DAY = 3;

interface DurationHandleProps {
  phase: DatedPhase;
  centerX: number;
  pointsPerDay: number;
  /** Called once for each whole day that the drag crosses, and with null if it is cancelled. */
  onPreview: (durationDays: number | null) => void;
  onChange: (durationDays: number) => void;
}

export function DurationHandle({
  phase: { name, durationDays },
  centerX,
  pointsPerDay,
  onPreview,
  onChange,
}: DurationHandleProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const isPressed = useSharedValue(false);
  // The preview changes both props during a drag, so it measures from their values at its start.
  const origin = useSharedValue({ durationDays, pointsPerDay });
  const draggedDays = useSharedValue(durationDays);

  const pan = usePanGesture({
    testID: 'duration-drag',
    // A vertical movement fails the gesture, which leaves it to the surrounding scroll view.
    activeOffsetX: [-4, 4],
    failOffsetY: [-10, 10],
    onBegin: () => {
      'worklet';
      isPressed.set(true);
      origin.set({ durationDays, pointsPerDay: Math.max(pointsPerDay, MIN_POINTS_PER_DAY) });
      draggedDays.set(durationDays);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const days = origin.get().durationDays + Math.round(translationX / origin.get().pointsPerDay);
      if (days !== draggedDays.get()) {
        draggedDays.set(days);
        scheduleOnRN(onPreview, days);
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled) scheduleOnRN(onPreview, null);
      else scheduleOnRN(onChange, draggedDays.get());
    },
    onFinalize: () => {
      'worklet';
      isPressed.set(false);
    },
  });

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(centerX, TRANSITION) },
      { scale: withTiming(isPressed.get() ? PRESSED_SCALE : 1, TRANSITION) },
    ],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        accessible
        role="slider"
        aria-label={t('timeline.handle', { name })}
        aria-valuemin={MIN_DURATION_DAYS}
        aria-valuemax={MAX_DURATION_DAYS}
        aria-valuenow={durationDays}
        aria-valuetext={t('common:dayCount', { count: durationDays })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(durationDays + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.touchTarget, position]}
      >
        <View className="h-6 w-6 rounded-full border-[3px] border-primary bg-card shadow dark:bg-foreground" />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    bottom: 0,
    left: HANDLE_OFFSET - TOUCH_TARGET_SIZE / 2,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
