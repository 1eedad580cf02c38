import { useState } from 'react';
import { Platform } from 'react-native';

import type { SheetProps } from './Sheet';

interface SheetDismissal {
  sheetProps: Pick<SheetProps, 'visible' | 'onDismiss'>;
  runAfterDismissal: (callback: () => void) => void;
}

/**
 * Hides a sheet before a callback runs. Until a modal is dismissed, iOS can neither present a
 * picker, a share sheet or another modal, nor dismiss the modal below it.
 */
export function useSheetDismissal(): SheetDismissal {
  const [dismissal, setDismissal] = useState<{ callback: () => void } | null>(null);
  return {
    sheetProps: { visible: dismissal === null, onDismiss: dismissal?.callback },
    // Only iOS reports `onDismiss`.
    runAfterDismissal: callback =>
      Platform.OS === 'ios' ? setDismissal({ callback }) : callback(),
  };
}
