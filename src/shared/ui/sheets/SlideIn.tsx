import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const START_OFFSET = 80;
const DURATION_MS = 200;

/** Slides its content up on mount. `withTiming` skips the motion when the system reduces it. */
export function SlideIn({ children }: { children: ReactNode }): ReactNode {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
