import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/shared/ui';

export function useActivityAction(projectId: string): MenuAction {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  return {
    label: t('title'),
    icon: Clock,
    onPress: () => navigation.navigate('Activity', { projectId }),
  };
}
