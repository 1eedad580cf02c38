import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Footer, type ButtonProps } from '@/shared/ui';

import { canAssignMessage, canUndoMessage, type MailMessage } from '../domain/mailMessage';
import type { MailMessageViewModel } from '../hooks/useMailMessageScreen';

interface MessageFooterProps {
  message: MailMessage;
  model: MailMessageViewModel;
}

export function MessageFooter({ message, model }: MessageFooterProps): ReactNode {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const { actions, cancelledItemIds } = model;
  const isCancellation = message.outcome === 'cancellation_requested';
  const buttons: ButtonProps[] = [];

  if (message.needsAttention) {
    const label = t(isCancellation ? 'actions.keep' : 'actions.dismiss');
    buttons.push({
      label,
      variant: 'secondary',
      isDisabled: actions.isBusy,
      onPress: actions.dismissMessage,
    });
  }
  if (isCancellation) {
    buttons.push({
      label: t('actions.reorder'),
      isDisabled: cancelledItemIds.length === 0,
      isBusy: actions.isBusy,
      onPress: () => actions.confirmCancellation(cancelledItemIds),
    });
  } else if (canUndoMessage(message)) {
    buttons.push({
      label: t(message.outcome === 'updated' ? 'actions.undo' : 'actions.unmatch'),
      icon: Undo2,
      variant: 'secondary',
      isBusy: actions.isBusy,
      onPress: actions.undoChanges,
    });
  } else if (canAssignMessage(message)) {
    buttons.push({
      label: t('actions.choose'),
      onPress: () => navigation.navigate('AssignMessage', { messageId: message.id }),
    });
  }

  if (buttons.length === 0) return null;
  return (
    <Footer>
      <ButtonRow>
        {buttons.map(button => (
          <Button key={button.label} {...button} />
        ))}
      </ButtonRow>
    </Footer>
  );
}
