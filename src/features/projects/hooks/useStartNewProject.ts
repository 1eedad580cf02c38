import { useNavigation } from '@react-navigation/native';

import { useCanOpenProject } from './useCanOpenProject';

/** Returns a function that opens New Project, or Paywall when the plan allows no more projects. */
export function useStartNewProject(): () => void {
  const navigation = useNavigation();
  const canOpenProject = useCanOpenProject();
  return () => {
    if (canOpenProject) {
      navigation.navigate('NewProject');
    } else {
      navigation.navigate('Paywall', { reason: 'projects' });
    }
  };
}
