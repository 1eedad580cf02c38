import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useSyncEngine } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import type { ReceivedInvitation } from '../domain/members';
import { useMemberFailureText } from './useMemberFailureText';

const INVITATIONS_QUERY_KEY = ['invitations'];

type Answer = 'accept' | 'decline';

interface InvitationAnswer {
  pendingAnswer: Answer | undefined;
  sendAnswer: (answer: Answer) => void;
}

/** The pending invitations to the signed-in user's address. */
export function useInvitations(): UseQueryResult<ReceivedInvitation[]> {
  const api = useApi();
  return useQuery({ queryKey: INVITATIONS_QUERY_KEY, queryFn: () => api.get('/me/invitations') });
}

/** Accepting opens the home, or the portal. */
export function useInvitationAnswer(invitation: ReceivedInvitation): InvitationAnswer {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const api = useApi();
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const getFailureText = useMemberFailureText();

  const mutation = useMutation({
    mutationFn: async (answer: Answer) => {
      const path = { invitationId: invitation.id };
      await api.post(`/me/invitations/{invitationId}/${answer}`, { path });
      if (answer === 'accept') {
        await engine.data.selectHome(invitation.homeId);
        navigation.navigate('Main', undefined, { pop: true });
        void engine.syncNow();
      }
      const name = invitation.projectName ?? invitation.homeName;
      showToast({ message: t(`invitations.${answer}.done`, { name }) });
    },
    onError: error => showToast({ message: getFailureText(error), isError: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY }),
  });

  return {
    pendingAnswer: mutation.isPending ? mutation.variables : undefined,
    sendAnswer: mutation.mutate,
  };
}
