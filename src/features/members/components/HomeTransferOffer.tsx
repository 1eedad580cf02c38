import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeScope, useHomes } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

import { canReceiveOwnership, getMemberName } from '../domain/members';
import { useMemberAction } from '../hooks/useMemberAction';
import { useMembers } from '../hooks/useMembers';

function TransferBanner({ homeName }: { homeName: string }): ReactNode {
  const { t } = useTranslation('members');
  const { data: members = [] } = useMembers();
  const runAction = useMemberAction();
  const candidates = members.filter(canReceiveOwnership);
  if (candidates.length === 0) return null;

  return (
    <Banner
      tone="accent"
      icon={Users}
      title={t('transferOffer.title', { homeName })}
      message={t('transferOffer.message')}
    >
      {candidates.map(member => (
        <Button
          key={member.id}
          isCompact
          variant="secondary"
          label={t('transferOffer.action', { name: getMemberName(member) })}
          onPress={() => runAction('transfer', member)}
        />
      ))}
    </Banner>
  );
}

/** Offers to transfer each of the user's own homes that has a co-homeowner. */
export function HomeTransferOffer(): ReactNode {
  return useHomes()
    .filter(home => home.role === 'owner')
    .map(home => (
      <HomeScope key={home.id} value={home.id}>
        <TransferBanner homeName={home.name} />
      </HomeScope>
    ));
}
