import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveHome } from '@/shared/sync';
import {
  Button,
  ErrorState,
  Footer,
  LoadingState,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
} from '@/shared/ui';

import { LastUpdatedNotice } from '../components/LastUpdatedNotice';
import { MemberList } from '../components/MemberList';
import { useMembers } from '../hooks/useMembers';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const home = useActiveHome();
  const query = useMembers();
  if (!home) return <MissingRowScreen />;

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody onRefresh={query.refetch}>
        <LastUpdatedNotice query={query} />
        {query.isPending && <LoadingState />}
        {query.isLoadingError && <ErrorState onRetry={query.refetch} />}
        {query.data && <MemberList members={query.data} home={home} />}
      </ScrollBody>
      {home.capabilities.canCollaborate && (
        <Footer>
          <Button
            icon={UserPlus}
            label={t('invite.title')}
            onPress={() => navigation.navigate('InviteMember')}
          />
        </Footer>
      )}
    </Screen>
  );
}
