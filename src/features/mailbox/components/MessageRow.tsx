import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/shared/ui';

import type { MailMessage } from '../domain/mailMessage';
import { useMessageText } from '../hooks/useMessageText';
import { getMessageAppearance, OUTCOME_APPEARANCES } from './messageAppearance';

export function MessageRow({ message }: { message: MailMessage }): ReactNode {
  const { t } = useTranslation('mailbox');
  const navigation = useNavigation();
  const { getTitle, getSummary } = useMessageText();
  const { outcome } = message;
  return (
    <ListRow
      {...getMessageAppearance(message)}
      title={getTitle(message)}
      subtitle={getSummary(message)}
      trailing={<Badge label={t(`badge.${outcome}`)} tone={OUTCOME_APPEARANCES[outcome].tone} />}
      onPress={() => navigation.navigate('MailMessage', { messageId: message.id })}
    />
  );
}
