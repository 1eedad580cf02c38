import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { create } from 'zustand';

const useClearanceStore = create<Record<string, number>>(() => ({}));

function removeClearance(id: string): void {
  const entries = Object.entries(useClearanceStore.getState()).filter(([key]) => key !== id);
  useClearanceStore.setState(Object.fromEntries(entries), true);
}

/** Keeps toasts `height` points above the bottom edge while the caller's screen is focused. */
export function useToastClearance(height: number): void {
  const id = useId();
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const registerClearance = (): void => useClearanceStore.setState({ [id]: height });
    if (navigation?.isFocused() ?? true) registerClearance();
    const removeFocusListener = navigation?.addListener('focus', registerClearance);
    const removeBlurListener = navigation?.addListener('blur', () => removeClearance(id));
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      removeClearance(id);
    };
  }, [height, id, navigation]);
}

export function useMaxToastClearance(): number {
  return useClearanceStore(heightsById => Math.max(0, ...Object.values(heightsById)));
}
