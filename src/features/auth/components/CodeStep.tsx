import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Footer, ScrollBody, Text } from '@/shared/ui';

import { useCodeForm } from '../hooks/useCodeForm';
import { CodeField } from './CodeField';
import { OfflineNotice } from './OfflineNotice';

interface CodeStepProps {
  email: string;
  onSignedIn?: () => void;
}

/** The body and footer of a screen that takes the mailed code. */
export function CodeStep({ email, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useCodeForm(email, onSignedIn);
  return (
    <>
      <ScrollBody>
        <View className="gap-2 pb-3">
          <Text variant="title" role="heading">
            {t('code.title')}
          </Text>
          <Text color="muted-foreground">{t('code.message')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </View>
        <CodeField
          label={t('code.label')}
          value={form.code}
          onChange={form.setCode}
          error={form.error}
        />
        <OfflineNotice />
        <Text variant="secondary" className="pt-2 text-center">
          {t('code.hint')}
        </Text>
        <Button
          variant="plain"
          label={t('code.resend')}
          isBusy={form.isResending}
          onPress={form.resendCode}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={form.hasTimedOut ? t('common:tryAgain') : t('code.submit')}
          isBusy={form.isVerifying}
          onPress={form.verifyCode}
        />
      </Footer>
    </>
  );
}
