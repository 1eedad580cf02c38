import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/shared/sync';

/** Asks the server to mail a sign-in code to the address passed to `mutate`. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: email => api.post('/auth/code', { body: { email } }) });
}
