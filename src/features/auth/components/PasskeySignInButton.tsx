import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormError } from '@/shared/ui';

import { usePasskeySignIn } from '../hooks/usePasskeySignIn';

export function PasskeySignInButton({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { t } = useTranslation('auth');
  const { isSupported, isSigningIn, error, signInWithPasskey } = usePasskeySignIn(onSignedIn);
  if (!isSupported) return null;
  return (
    <>
      <Button
        variant="plain"
        isCompact
        icon={KeyRound}
        label={t('passkeys.signIn')}
        isBusy={isSigningIn}
        onPress={signInWithPasskey}
      />
      <FormError message={error} />
    </>
  );
}
