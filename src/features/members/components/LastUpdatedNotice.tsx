import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { useIsOnline } from '@/shared/sync';
import { Text } from '@/shared/ui';

interface LastUpdatedNoticeProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>;
}

/** Gives the age of cached data while it cannot be refreshed. */
export function LastUpdatedNotice({ query }: LastUpdatedNoticeProps): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormatters();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isError)) return null;
  // TanStack Query stamps `dataUpdatedAt` with the system clock, not the clock port.
  const time = format.elapsedTime(query.dataUpdatedAt, Date.now());
  return <Text variant="secondary">{t('lastUpdated', { time })}</Text>;
}
