import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { showToast, type MenuAction } from '@/shared/ui';

import { useMemberAction } from './useMemberAction';
import { useMemberFailureText } from './useMemberFailureText';
import { useMembers } from './useMembers';

/** The menu action with which a contractor leaves `projectId`. */
export function useLeaveProjectAction(projectId: string): MenuAction {
  const { t } = useTranslation('members');
  const { refetch } = useMembers();
  const runAction = useMemberAction();
  const getFailureText = useMemberFailureText();

  const leaveProject = async (): Promise<void> => {
    const { data: memberships, error } = await refetch();
    const membership = memberships?.find(member => member.projectId === projectId);
    if (membership) await runAction('leave', membership);
    else showToast({ message: getFailureText(error), isError: true });
  };

  return { label: t('leaveProject'), icon: LogOut, tone: 'destructive', onPress: leaveProject };
}
