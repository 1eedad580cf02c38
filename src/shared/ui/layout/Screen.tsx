import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The root of every screen: background, safe area and keyboard avoidance. Its children are a header,
 * a `ScrollBody` or a FlashList, and optionally a `Footer` or a `FloatingButton`.
 *
 * Do not give a route `presentation: 'modal'`. iOS offsets such a screen, which breaks the safe
 * area and keyboard padding, and draws it over toasts. Use `animation: 'slide_from_bottom'`.
 */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {/* Android needs the padding too, because an edge-to-edge window is not resized. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
