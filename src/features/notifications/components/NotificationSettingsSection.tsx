import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { useHomes } from '@/shared/sync';
import { Banner, CardList, Section, SwitchRow } from '@/shared/ui';

import { NOTIFICATION_CATEGORIES } from '../domain/categories';
import { useMutedCategories, useSetCategoryMuted } from '../hooks/useMutedCategories';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationSettingsSection(): ReactNode {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const mutedCategories = useMutedCategories();
  const setCategoryMuted = useSetCategoryMuted();
  const homes = useHomes();
  // The other categories concern rows that a contractor never receives.
  const isOnlyContractor = homes.length > 0 && homes.every(home => home.role === 'contractor');
  const categories = isOnlyContractor ? (['schedule'] as const) : NOTIFICATION_CATEGORIES;

  return (
    <Section title={t('title')}>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('denied.title')}
          message={t('denied.message')}
          onPress={() => links.openAppSettings()}
        />
      )}
      {permission === 'undetermined' && (
        <Banner
          tone="info"
          icon={Bell}
          title={t('undetermined.title')}
          message={t('undetermined.message')}
          onPress={requestPermission}
        />
      )}
      <CardList>
        {categories.map(category => (
          <SwitchRow
            key={category}
            label={t(`category.${category}.label`)}
            description={t(`category.${category}.description`)}
            value={!mutedCategories?.includes(category)}
            isDisabled={!mutedCategories}
            onChange={isEnabled => setCategoryMuted(category, !isEnabled)}
          />
        ))}
      </CardList>
    </Section>
  );
}
