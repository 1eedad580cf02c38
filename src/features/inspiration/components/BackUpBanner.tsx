import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InspirationPin } from '@/shared/domain/entities';
import { useActiveHome } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

/** Offers the paid plan when some of `pins` are photos that the current plan cannot back up. */
export function BackUpBanner({ pins }: { pins: readonly InspirationPin[] }): ReactNode {
  const { t } = useTranslation('inspiration');
  const navigation = useNavigation();
  const capabilities = useActiveHome()?.capabilities;
  const count = pins.filter(pin => pin.kind === 'photo' && pin.storageKey === null).length;
  if (count === 0 || !capabilities?.canManageBilling || capabilities.canBackUpPhotos) return null;

  return (
    <View className="pb-4">
      <Banner
        tone="accent"
        icon={Smartphone}
        title={t('backUp.title', { count })}
        message={t('backUp.message', { count })}
      >
        <Button
          variant="secondary"
          isCompact
          icon={CloudUpload}
          label={t('backUp.action')}
          onPress={() => navigation.navigate('Paywall', { reason: 'photos' })}
        />
      </Banner>
    </View>
  );
}
