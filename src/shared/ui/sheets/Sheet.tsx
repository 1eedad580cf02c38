import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastView } from '../feedback/ToastHost';
import { useToastStore } from '../feedback/toastStore';
import { FormScrollView } from '../layout/FormScrollView';
import { useDiscardConfirmation } from '../layout/useDiscardGuard';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { SlideIn } from './SlideIn';

export interface SheetProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  title: string;
  message?: string;
  onClose: () => void;
  /** Asks before the backdrop, Close or Android's back button dismisses the sheet. */
  hasUnsavedInput?: boolean;
  /** Buttons, kept above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted, so its form state starts fresh. */
export function Sheet({
  title,
  message,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
  ...modalProps
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  const confirmDiscard = useDiscardConfirmation();
  // A modal covers the app's own toast, so a failed save is repeated here.
  const errorToast = useToastStore(({ toast }) => (toast?.isError ? toast : null));

  const requestClose = async (): Promise<void> => {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
      {...modalProps}
    >
      <View className="flex-1 bg-scrim/50">
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="grow"
            style={{ minHeight: insets.top + 12 }}
            onPress={requestClose}
          />
          <SlideIn>
            <View
              className="shrink rounded-t-sheet bg-background"
              style={{ paddingBottom: Math.max(bottomInset, 12) }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-gutter pr-2.5 pt-3">
                <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} onPress={requestClose} />
              </View>
              <FormScrollView>
                <View className="gap-3 px-gutter pb-3">
                  {message ? <Text color="muted-foreground">{message}</Text> : null}
                  {children}
                </View>
              </FormScrollView>
              <View className="gap-2 px-gutter">
                {errorToast && <ToastView toast={errorToast} />}
                {footer}
              </View>
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
