import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import { IconButton } from '@/shared/ui';

/** A header button. Renders nothing until a homeowner's home is downloaded. */
export function SearchButton(): ReactNode {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const home = useActiveHome();
  if (!home?.isDownloaded || home.role === 'contractor') return null;
  return (
    <IconButton icon={Search} label={t('label')} onPress={() => navigation.navigate('Search')} />
  );
}
