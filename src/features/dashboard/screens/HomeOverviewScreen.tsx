import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeGate, HomeSwitcherButton, useCreateHomePrompt } from '@/features/homes';
import { InvitationBanner, useInvitationPrompt } from '@/features/members';
import { SearchButton } from '@/features/search';
import { SettingsButton } from '@/features/settings';
import { SyncIndicator } from '@/features/sync-status';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';
import { Screen, TabHeader } from '@/shared/ui';

import { OverviewBody } from '../components/OverviewBody';

export function HomeOverviewScreen(): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormatters();
  const today = useToday();
  const home = useActiveHome();
  useCreateHomePrompt(useInvitationPrompt().isUninvited);

  return (
    <Screen>
      <TabHeader title={home?.name ?? t('untitled')} subtitle={format.longDate(today)}>
        <HomeSwitcherButton />
        {home && <SearchButton />}
        <SettingsButton />
      </TabHeader>
      <SyncIndicator />
      <InvitationBanner />
      <HomeGate>
        <OverviewBody />
      </HomeGate>
    </Screen>
  );
}
