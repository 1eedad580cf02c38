import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature } from '@/features/plans';
import { useActiveHome } from '@/shared/sync';
import { Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { InviteForm } from '../components/InviteForm';
import { TogetherIllustration } from '../components/TogetherIllustration';

export function InviteMemberScreen({
  route,
}: StaticScreenProps<{ projectId: string } | undefined>): ReactNode {
  const { t } = useTranslation('members');
  const home = useActiveHome();

  return (
    <Screen>
      <StackHeader title={t('invite.title')} />
      {home?.capabilities.canCollaborate ? (
        <InviteForm projectId={route.params?.projectId} />
      ) : (
        <ScrollBody>
          <LockedFeature reason="collaboration" illustration={<TogetherIllustration />} />
        </ScrollBody>
      )}
    </Screen>
  );
}
