import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
