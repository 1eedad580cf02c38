import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/shared/sync';
import {
  Button,
  EmptyState,
  Footer,
  FormError,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/shared/ui';

import { CodeStep } from '../components/CodeStep';
import { MailIllustration } from '../components/MailIllustration';
import { OfflineNotice } from '../components/OfflineNotice';
import { PasskeySignInButton } from '../components/PasskeySignInButton';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { useSignInErrorText } from '../hooks/useSignInErrorText';

/** Signs the same user in again after their token expired, with their data left open. */
export function RenewSessionScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { email } = useSessionUser();
  const request = useCodeRequest();
  const errorText = useSignInErrorText()(request.error);

  if (request.isSuccess) {
    return (
      <Screen>
        <StackHeader />
        <CodeStep email={email} onSignedIn={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <OfflineNotice />
        <EmptyState
          illustration={<MailIllustration />}
          title={t('renew.title')}
          message={t('renew.message', { email })}
        />
      </ScrollBody>
      <Footer>
        <FormError message={errorText} />
        <Button
          label={t('email.submit')}
          isBusy={request.isPending}
          onPress={() => request.mutate(email)}
        />
        <PasskeySignInButton onSignedIn={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
