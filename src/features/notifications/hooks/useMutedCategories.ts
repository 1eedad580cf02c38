import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserStore } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { readMutedCategories, writeCategoryMuted } from '../application/mutedCategories';
import type { NotificationCategory } from '../domain/categories';

const MUTED_CATEGORIES_KEY = ['mutedNotificationCategories'];

/** The categories that the user switched off on this device. Undefined until they are read. */
export function useMutedCategories(): NotificationCategory[] | undefined {
  const store = useUserStore();
  return useQuery({
    queryKey: MUTED_CATEGORIES_KEY,
    queryFn: () => readMutedCategories(store),
    meta: { isPersisted: false },
  }).data;
}

export function useSetCategoryMuted(): (category: NotificationCategory, isMuted: boolean) => void {
  const { t } = useTranslation();
  const store = useUserStore();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ([category, isMuted]: [NotificationCategory, boolean]) =>
      writeCategoryMuted(store, category, isMuted),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MUTED_CATEGORIES_KEY }),
    onError: () => showToast({ message: t('saveFailed'), isError: true }),
  });
  return (category, isMuted) => mutate([category, isMuted]);
}
