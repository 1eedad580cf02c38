import type { StaticScreenProps } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorState,
  IconButton,
  LoadingState,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/shared/ui';

import { MessageDetails } from '../components/MessageDetails';
import { MessageFooter } from '../components/MessageFooter';
import { useMailMessageScreen } from '../hooks/useMailMessageScreen';

export function MailMessageScreen({ route }: StaticScreenProps<{ messageId: string }>): ReactNode {
  const { t } = useTranslation('mailbox');
  const model = useMailMessageScreen(route.params.messageId);
  const { message } = model;
  if (model.isMissing && !model.actions.isBusy) return <MissingRowScreen />;

  const placeholder = model.hasFailed ? <ErrorState onRetry={model.refetch} /> : <LoadingState />;
  return (
    <Screen>
      <StackHeader title={t('message.title')}>
        {message && (
          <IconButton icon={Trash2} label={t('actions.delete')} onPress={model.deleteMessage} />
        )}
      </StackHeader>
      <ScrollBody>
        {message ? <MessageDetails message={message} model={model} /> : placeholder}
      </ScrollBody>
      {message && <MessageFooter message={message} model={model} />}
    </Screen>
  );
}
