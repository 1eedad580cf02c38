import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusOrderProvider } from '../fields/focusOrder';

/**
 * The root of every screen: background, safe area and keyboard avoidance. Its children are a header,
 * a `ScrollBody` or a FlashList, and optionally a `Footer` or a `FloatingButton`.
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
          <FocusOrderProvider>{children}</FocusOrderProvider>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
