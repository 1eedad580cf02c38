import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/shared/sync';
import { EmptyState, ErrorState, LoadingState, Screen, ScrollBody, StackHeader } from '@/shared/ui';

import { InvitationCard } from '../components/InvitationCard';
import { TogetherIllustration } from '../components/TogetherIllustration';
import { useInvitations } from '../hooks/useInvitations';

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const { email } = useSessionUser();
  const { data: invitations, isPending, isLoadingError, refetch } = useInvitations();

  // The link in an e-mail can be newer than the cached list.
  useEffect(() => {
    void refetch();
  }, [refetch]);

  return (
    <Screen>
      <StackHeader title={t('invitations.title')} />
      <ScrollBody onRefresh={refetch}>
        {isPending && <LoadingState />}
        {isLoadingError && <ErrorState onRetry={refetch} />}
        {invitations?.length === 1 && <TogetherIllustration />}
        {invitations?.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {invitations?.length === 0 && (
          <EmptyState
            illustration={<TogetherIllustration />}
            title={t('invitations.emptyTitle')}
            message={t('invitations.emptyMessage', { email })}
            action={{ label: t('common:done'), variant: 'secondary', onPress: navigation.goBack }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
