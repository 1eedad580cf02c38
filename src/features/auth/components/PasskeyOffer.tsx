import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/shared/ui';

import { usePasskeyOffer } from '../hooks/usePasskeyOffer';
import { usePasskeyRegistration } from '../hooks/usePasskeys';

export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation('auth');
  const { isVisible, dismissOffer } = usePasskeyOffer();
  const { isAdding, addPasskey } = usePasskeyRegistration();
  if (!isVisible) return null;
  return (
    <Banner
      tone="info"
      icon={KeyRound}
      title={t('passkeys.offerTitle')}
      message={t('passkeys.offerMessage')}
      onDismiss={dismissOffer}
    >
      <Button
        variant="secondary"
        isCompact
        label={t('passkeys.add')}
        isBusy={isAdding}
        onPress={addPasskey}
      />
    </Banner>
  );
}
