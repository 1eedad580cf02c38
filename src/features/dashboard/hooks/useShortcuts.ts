import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { useStartNewProject } from '@/features/projects';
import type { MenuAction } from '@/shared/ui';

type ShortcutName = 'newProject' | 'checkIn' | 'measureRoom';

/** The actions that the quick-action sheet and the empty dashboard offer. */
export function useShortcuts(): Record<ShortcutName, MenuAction> {
  const { t } = useTranslation('dashboard', { keyPrefix: 'shortcuts' });
  const navigation = useNavigation();
  const startNewProject = useStartNewProject();
  const describe = (name: ShortcutName): Pick<MenuAction, 'label' | 'description'> => ({
    label: t(`${name}.label`),
    description: t(`${name}.description`),
  });

  return {
    newProject: { ...describe('newProject'), icon: Hammer, tone: 'info', onPress: startNewProject },
    checkIn: {
      ...describe('checkIn'),
      icon: PackageCheck,
      tone: 'warning',
      onPress: () => navigation.navigate('Deliveries'),
    },
    measureRoom: {
      ...describe('measureRoom'),
      icon: Ruler,
      tone: 'accent',
      onPress: () => navigation.navigate('Main', { screen: 'Rooms' }),
    },
  };
}
