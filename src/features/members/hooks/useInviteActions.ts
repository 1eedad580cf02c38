import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { useActiveHome, useRow } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

/** The project menu's action that invites a contractor, when the project can take one. */
export function useInviteActions(projectId: string): MenuAction[] {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const project = useRow('project', projectId);
  const canEdit = useActiveHome()?.capabilities.canEdit;
  if (!canEdit || !project || !isProjectOpen(project)) return [];

  const openForm = (): void => navigation.navigate('InviteMember', { projectId });
  return [{ label: t('inviteContractor'), icon: UserPlus, onPress: openForm }];
}
