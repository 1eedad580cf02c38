import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useActiveHome, useApi, useSessionUser } from '@/shared/sync';

import { getMemberName, type Member } from '../domain/members';
import { buildHomeQueryKey } from './useHomeQueryCleanup';

/** The active home's members and invitations. A contractor gets only their own memberships. */
export function useMembers(): UseQueryResult<Member[]> {
  const api = useApi();
  const home = useActiveHome();
  return useQuery({
    queryKey: buildHomeQueryKey(home, 'members'),
    queryFn: home
      ? () => api.get('/homes/{homeId}/members', { path: { homeId: home.id } })
      : skipToken,
  });
}

/** The homeowners, and the contractors of `projectId`. */
export function useProjectMembers(projectId: string): { userId: string; name: string }[] {
  const { data: members = [] } = useMembers();
  return members.flatMap(member =>
    member.userId && (member.projectId ?? projectId) === projectId
      ? { userId: member.userId, name: getMemberName(member) }
      : [],
  );
}

/** Returns a function that names a user at the start of a sentence. One who left has no name. */
export function useMemberNameLookup(): (userId: string | null) => string {
  const { t } = useTranslation('members');
  const user = useSessionUser();
  const { data: members } = useMembers();
  return userId => {
    if (userId === user.id) return t('name.self');
    if (!members) return t('name.unknown');
    const member = userId && members.find(candidate => candidate.userId === userId);
    return member ? getMemberName(member) : t('name.former');
  };
}
