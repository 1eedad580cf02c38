import { useNavigation } from '@react-navigation/native';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/shared/ui';

export function useProfessionalsAction(projectId: string): MenuAction {
  const { t } = useTranslation('professionals');
  const navigation = useNavigation();
  return {
    label: t('title'),
    icon: HardHat,
    onPress: () => navigation.navigate('Professionals', { projectId }),
  };
}
