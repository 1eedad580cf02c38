import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import Images from 'lucide-react-native/icons/images';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';

import { useStartNewProject } from '@/features/projects';
import type { Project } from '@/shared/domain/entities';
import { useActiveHome } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

type ShortcutName = 'newProject' | 'checkIn' | 'measureRoom' | 'saveIdea';

interface Shortcuts extends Record<ShortcutName, MenuAction> {
  createExpenseShortcut: (project: Project) => MenuAction;
}

/** The actions that the quick-action sheet and the empty dashboard offer. */
export function useShortcuts(): Shortcuts {
  const { t } = useTranslation('dashboard', { keyPrefix: 'shortcuts' });
  const navigation = useNavigation();
  const canUseBudget = useActiveHome()?.capabilities.canUseBudget;
  const startNewProject = useStartNewProject();
  const getText = (name: ShortcutName): Pick<MenuAction, 'label' | 'description'> => ({
    label: t(`${name}.label`),
    description: t(`${name}.description`),
  });

  return {
    newProject: { ...getText('newProject'), icon: Hammer, tone: 'info', onPress: startNewProject },
    checkIn: {
      ...getText('checkIn'),
      icon: PackageCheck,
      tone: 'warning',
      onPress: () => navigation.navigate('Deliveries'),
    },
    measureRoom: {
      ...getText('measureRoom'),
      icon: Ruler,
      tone: 'accent',
      onPress: () => navigation.navigate('Main', { screen: 'Rooms' }),
    },
    saveIdea: {
      ...getText('saveIdea'),
      icon: Images,
      tone: 'success',
      onPress: () => navigation.navigate('Main', { screen: 'Inspiration' }),
    },
    createExpenseShortcut: project => ({
      label: t('addExpense'),
      description: project.name,
      icon: Receipt,
      tone: 'success',
      onPress: () =>
        canUseBudget
          ? navigation.navigate('ExpenseEditor', { projectId: project.id })
          : navigation.navigate('Paywall', { reason: 'budget' }),
    }),
  };
}
