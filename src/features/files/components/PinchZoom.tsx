import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Fills its parent, and magnifies its children around the fingers for as long as they pinch. */
export function PinchZoom({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const gesture = usePinchGesture({
    onActivate: ({ focalX, focalY }) => origin.set([focalX, focalY, 0]),
    onUpdate: event => scale.set(clamp(event.scale, 1, MAX_SCALE)),
    onFinalize: () => scale.set(withTiming(1)),
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
