import { useQueryClient } from '@tanstack/react-query';

import { useRequestFailureText } from '@/shared/api';
import { PROFILE_QUERY_KEY, useApi, useProfile } from '@/shared/sync';
import { showToast } from '@/shared/ui';

export interface DisplayName {
  displayName: string | null;
  /** Needs a connection. Resolves to whether the name was saved. */
  saveDisplayName: (name: string | null) => Promise<boolean>;
}

export function useDisplayName(): DisplayName {
  const api = useApi();
  const queryClient = useQueryClient();
  const getFailureText = useRequestFailureText();
  return {
    displayName: useProfile().data?.displayName || null,
    saveDisplayName: async name => {
      try {
        const profile = await api.patch('/me', { body: { displayName: name ?? '' } });
        queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
        return true;
      } catch (error) {
        showToast({ message: getFailureText(error), isError: true });
        return false;
      }
    },
  };
}
