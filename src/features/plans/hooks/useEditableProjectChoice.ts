import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRequestFailureText } from '@/shared/api';
import { useApi, useSyncEngine } from '@/shared/sync';
import { showToast } from '@/shared/ui';

interface EditableProjectChoice {
  isSaving: boolean;
  chooseProject: (projectId: string) => void;
}

/** Sets the one project that stays editable after a lapse. It needs a connection. */
export function useEditableProjectChoice(): EditableProjectChoice {
  const { t } = useTranslation('plans');
  const api = useApi();
  const engine = useSyncEngine();
  const describeFailure = useRequestFailureText();
  const { mutate, isPending } = useMutation({
    mutationFn: async (editableProjectId: string) => {
      await api.patch('/me', { body: { editableProjectId } });
      await engine.retryPlanRefusals();
    },
    onSuccess: () => showToast({ message: t('lapse.chosen') }),
    onError: error => showToast({ message: describeFailure(error), isError: true }),
  });
  return { isSaving: isPending, chooseProject: mutate };
}
