import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/shared/ports';
import { useUserStore } from '@/shared/sync';
import { showToast } from '@/shared/ui';

import { dismissNotice, readDismissedNoticeIds } from '../application/dismissedNotices';
import { findCurrentNotice, isEndingSoon, type WarrantyNotice } from '../domain/warranties';
import { useActiveWarranties } from './useOwnedProducts';

const DISMISSED_NOTICES_KEY = ['dismissedWarrantyNotices'];

interface CurrentWarrantyNotice {
  /** The most urgent notice that was not dismissed on this device. */
  notice: WarrantyNotice | undefined;
  dismiss: (noticeId: string) => void;
}

export function useWarrantyNotice(): CurrentWarrantyNotice {
  const { t } = useTranslation();
  const today = useToday();
  const store = useUserStore();
  const queryClient = useQueryClient();
  const { data: dismissedIds } = useQuery({
    queryKey: DISMISSED_NOTICES_KEY,
    queryFn: () => readDismissedNoticeIds(store),
    meta: { isPersisted: false },
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: (noticeId: string) => dismissNotice(store, noticeId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DISMISSED_NOTICES_KEY }),
    onError: () => showToast({ message: t('saveFailed'), isError: true }),
  });
  const notices = useActiveWarranties()
    .filter(isEndingSoon)
    .flatMap(warranty => findCurrentNotice(warranty, today) ?? []);

  return { notice: dismissedIds && notices.find(({ id }) => !dismissedIds.includes(id)), dismiss };
}
