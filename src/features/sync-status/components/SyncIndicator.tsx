import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text, TONE_COLORS, TONE_FILL_CLASSES } from '@/shared/ui';

import { useSyncSummary } from '../hooks/useSyncSummary';

/** One line under a screen's header. It renders nothing while sync works. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const navigation = useNavigation();
  const { phase, icon, tone, title, pendingCount, failureCount } = useSyncSummary();
  if (phase === 'synced' || phase === 'sending') return null;

  const stateText = phase === 'expired' ? title : t(`indicator.${phase}`, { count: failureCount });
  const hasPendingText = pendingCount > 0 && phase !== 'failed';
  const color = TONE_COLORS[tone];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(phase === 'expired' ? 'RenewSession' : 'SyncStatus')}
      className={clsx(
        'mx-gutter my-1 min-h-11 flex-row items-center gap-2 rounded-control px-3.5 py-1.5 active:opacity-70',
        TONE_FILL_CLASSES[tone],
      )}
    >
      <Icon icon={icon} color={color} size={16} />
      <Text variant="secondaryStrong" color={color} className="flex-1">
        {hasPendingText
          ? `${stateText} · ${t('pendingCount', { count: pendingCount })}`
          : stateText}
      </Text>
      <Icon icon={ChevronRight} color={color} size={16} />
    </Pressable>
  );
}
