import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRequestFailureText } from '@/shared/api';
import { useApi, useSyncEngine, type HomeDetails } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { useDestructiveConfirmation } from './useDestructiveConfirmation';

/** Returns a function that deletes `home` after a confirmation, and leaves the screen. */
export function useHomeDeletion(): (home: HomeDetails) => Promise<void> {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const api = useApi();
  const engine = useSyncEngine();
  const confirmAction = useDestructiveConfirmation();
  const getFailureText = useRequestFailureText();

  const deletion = useMutation({
    mutationFn: async ({ id, name }: HomeDetails) => {
      await api.delete('/homes/{homeId}', { path: { homeId: id } });
      navigation.goBack();
      await engine.eraseHome(id);
      showToast({ message: t('deleteHome.done', { name }) });
    },
    onError: error => showToast({ message: getFailureText(error), isError: true }),
  });

  return async home => {
    const isConfirmed = await confirmAction({
      title: t('deleteHome.title', { name: home.name }),
      message: t('deleteHome.message'),
      confirmLabel: t('deleteHome.confirm'),
    });
    if (isConfirmed) deletion.mutate(home);
  };
}
