import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, CardList, type ButtonProps } from '@/shared/ui';

import { canAssignMessage, type MailMessage } from '../domain/mailMessage';
import { useMessageActions } from '../hooks/useMessageActions';
import { MessageRow } from './MessageRow';

/** Returns the secondary and the primary answer to `message`. */
function useAnswers(message: MailMessage): [ButtonProps, ButtonProps] {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const actions = useMessageActions(message.id);
  const params = { messageId: message.id };
  const [suggestion] = message.suggestions;
  const dismiss = {
    label: t('actions.dismiss'),
    isDisabled: actions.isBusy,
    onPress: actions.dismissMessage,
  };
  const read = {
    label: t('actions.read'),
    onPress: () => navigation.navigate('MailMessage', params),
  };
  const choose = {
    label: t('actions.choose'),
    onPress: () => navigation.navigate('AssignMessage', params),
  };

  if (message.outcome === 'cancellation_requested') {
    const itemIds = message.items.map(({ id }) => id);
    const reorder = {
      label: t('actions.reorder'),
      isBusy: actions.isBusy,
      onPress: () => actions.confirmCancellation(itemIds),
    };
    // Of several items, the store may have cancelled only some.
    const review = { ...read, label: t('actions.review') };
    return [{ ...dismiss, label: t('actions.keep') }, itemIds.length === 1 ? reorder : review];
  }
  if (!canAssignMessage(message)) return [dismiss, read];
  if (suggestion === undefined) return [dismiss, choose];
  return [
    choose,
    {
      label: suggestion.name,
      accessibilityLabel: t('actions.assignTo', { name: suggestion.name }),
      isBusy: actions.isBusy,
      onPress: () => actions.assignItems([suggestion.id]),
    },
  ];
}

export function AttentionCard({ message }: { message: MailMessage }): ReactNode {
  const [secondaryAnswer, primaryAnswer] = useAnswers(message);
  return (
    <CardList>
      <MessageRow message={message} />
      <View className="px-3.5 pb-3.5">
        <ButtonRow>
          <Button {...secondaryAnswer} variant="secondary" isCompact className="grow" />
          <Button {...primaryAnswer} isCompact className="grow" />
        </ButtonRow>
      </View>
    </CardList>
  );
}
