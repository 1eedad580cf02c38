import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection, AppearanceSection, HomeSection, ProfileSection } from '@/features/account';
import { PasskeysSection } from '@/features/auth';
import { ExportRow } from '@/features/export';
import { HomeTransferOffer, MembersSettingsSection } from '@/features/members';
import { NotificationSettingsSection } from '@/features/notifications';
import { PlanSettingsSection } from '@/features/plans';
import { SyncStatusRow } from '@/features/sync-status';
import { CardList, Screen, ScrollBody, Section, StackHeader } from '@/shared/ui';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        <ProfileSection />
        <PlanSettingsSection />
        <HomeSection />
        <MembersSettingsSection />
        <NotificationSettingsSection />
        <AppearanceSection />
        <PasskeysSection />
        <Section title={t('data')}>
          <CardList>
            <SyncStatusRow />
            <ExportRow />
          </CardList>
        </Section>
        <AccountSection transferOffer={<HomeTransferOffer />} />
      </ScrollBody>
    </Screen>
  );
}
