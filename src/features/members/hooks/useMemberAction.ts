import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { useActiveHome, useApi, useHomeReader, useSyncEngine } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { getMemberName, type Member, type MemberAction } from '../domain/members';
import { buildHomeQueryKey } from './useHomeQueryCleanup';
import { useMemberFailureText } from './useMemberFailureText';

interface MemberRequest {
  action: MemberAction;
  member: Member;
}

/** Returns a function that runs `action` on the server, after asking if it cannot be undone. */
export function useMemberAction(): (action: MemberAction, member: Member) => Promise<void> {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const api = useApi();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const home = useActiveHome();
  const reader = useHomeReader();
  const getFailureText = useMemberFailureText();
  const homeId = home?.id ?? '';

  const getTextValues = (member: Member): { name: string; scope: string } => ({
    name: getMemberName(member),
    scope: (member.projectId ? reader.getRow('project', member.projectId) : home)?.name ?? '',
  });

  const sendRequest = async ({ action, member }: MemberRequest): Promise<void> => {
    const path = { homeId, memberId: member.id };
    if (action === 'resend') {
      await api.post('/homes/{homeId}/members/{memberId}/resend', { path });
    } else if (action === 'transfer') {
      await api.post('/homes/{homeId}/transfer', { path, body: { memberId: member.id } });
    } else {
      // Leaving erases this home's unsent edits, so they are sent first.
      if (action === 'leave') await engine.syncNow();
      await api.delete('/homes/{homeId}/members/{memberId}', { path });
    }
  };

  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess: async (_, { action, member }) => {
      showToast({ message: t(`actions.${action}.done`, getTextValues(member)) });
      if (action === 'leave') navigation.navigate('Main', undefined, { pop: true });
      // A contractor who leaves one project may still have another in this home.
      const hasLeftHome = action === 'leave' && member.role !== 'contractor';
      await (hasLeftHome ? engine.eraseHome(homeId) : engine.syncNow());
    },
    onError: error => showToast({ message: getFailureText(error), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: buildHomeQueryKey(home) }),
  });

  return async (action, member) => {
    const isConfirmed =
      action === 'resend' ||
      action === 'cancel' ||
      (await dialogs.confirm({
        title: t(`actions.${action}.title`, getTextValues(member)),
        message: t(`actions.${action}.message`, getTextValues(member)),
        confirmLabel: t(`actions.${action}.confirm`),
        cancelLabel: t('common:cancel'),
        isDestructive: action !== 'transfer',
      }));
    if (isConfirmed) mutation.mutate({ action, member });
  };
}
