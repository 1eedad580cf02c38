import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Footer, Screen, ScrollBody, Text, TextField } from '@/shared/ui';

import { Benefits } from '../components/Benefits';
import { OfflineNotice } from '../components/OfflineNotice';
import { PasskeySignInButton } from '../components/PasskeySignInButton';
import { WelcomeIllustration } from '../components/WelcomeIllustration';
import { MAX_EMAIL_LENGTH } from '../domain/credentials';
import { useEmailForm } from '../hooks/useEmailForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useEmailForm();
  return (
    <Screen>
      <ScrollBody>
        <OfflineNotice />
        <View className="grow justify-center gap-5">
          <WelcomeIllustration />
          <View className="gap-1">
            <Text variant="figure" role="heading" className="text-center">
              {t('welcome.title')}
            </Text>
            <Text color="muted-foreground" className="text-center">
              {t('welcome.message')}
            </Text>
          </View>
          <Benefits />
        </View>
      </ScrollBody>
      <Footer>
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          value={form.email}
          onChange={form.setEmail}
          onSubmit={form.requestCode}
          error={form.error}
          maxLength={MAX_EMAIL_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          label={form.hasTimedOut ? t('common:tryAgain') : t('email.submit')}
          isBusy={form.isSending}
          onPress={form.requestCode}
        />
        <PasskeySignInButton />
      </Footer>
    </Screen>
  );
}
