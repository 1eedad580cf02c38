import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { hideToast, useToastStore, type Toast } from './toastStore';
import { useMaxToastClearance } from './useToastClearance';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 72;
const TOAST_MARGIN = 12;

export function ToastView({ toast: { message, isError, action } }: { toast: Toast }): ReactNode {
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className="min-h-12 flex-row items-center gap-2 rounded-control bg-foreground pl-4 shadow-lg"
    >
      {isError && <Icon icon={CircleAlert} color="background" size={18} />}
      <Text color="background" className="flex-1 py-3 pr-2">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="min-h-12 justify-center px-4 active:opacity-50"
        >
          <Text variant="bodyStrong" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows the current toast above the keyboard and bottom controls, and hides it after a delay. */
export function ToastHost(): ReactNode {
  const toast = useToastStore(state => state.toast);
  const minimumClearance = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const clearance = Math.max(minimumClearance, useMaxToastClearance());
  const bottom = useKeyboardHeight() + clearance + TOAST_MARGIN;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.isError ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="absolute inset-x-gutter" style={{ bottom }}>
      <ToastView toast={toast} />
    </View>
  );
}
