import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeGate, HomeSwitcherButton } from '@/features/homes';
import { InvitationBanner } from '@/features/members';
import { SyncIndicator } from '@/features/sync-status';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { HomeScope, useHomes, useSyncEngine } from '@/shared/sync';
import { Screen, ScrollBody, TabHeader } from '@/shared/ui';

import { ClientSection } from '../components/ClientSection';
import { OwnHomeSection } from '../components/OwnHomeSection';

/** Replaces the tabs while the selected home is a client's. It lists the projects of all clients. */
export function PortalScreen({ settingsButton }: { settingsButton: ReactNode }): ReactNode {
  const { t } = useTranslation('portal');
  const format = useFormatters();
  const today = useToday();
  const engine = useSyncEngine();
  const clientHomes = useHomes().filter(home => home.role === 'contractor');

  return (
    <Screen>
      <TabHeader title={t('title')} subtitle={format.longDate(today)}>
        <HomeSwitcherButton />
        {settingsButton}
      </TabHeader>
      <SyncIndicator />
      <InvitationBanner />
      <HomeGate>
        <ScrollBody onRefresh={() => engine.syncNow()}>
          {clientHomes.map(home => (
            <HomeScope key={home.id} value={home.id}>
              <ClientSection home={home} />
            </HomeScope>
          ))}
          <OwnHomeSection />
        </ScrollBody>
      </HomeGate>
    </Screen>
  );
}
