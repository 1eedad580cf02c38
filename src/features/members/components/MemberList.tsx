import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedFeature, UpgradeBanner } from '@/features/plans';
import type { HomeDetails } from '@/shared/sync';
import { CardList, EmptyState, Section } from '@/shared/ui';

import { getMemberGroup, MEMBER_GROUPS, type Member } from '../domain/members';
import { MemberRow } from './MemberRow';
import { TogetherIllustration } from './TogetherIllustration';

export function MemberList({ members, home }: { members: Member[]; home: HomeDetails }): ReactNode {
  const { t } = useTranslation('members');
  const isLocked = home.role === 'owner' && !home.capabilities.canCollaborate;

  if (members.every(member => member.role === 'owner')) {
    const illustration = <TogetherIllustration />;
    return isLocked ? (
      <LockedFeature reason="collaboration" illustration={illustration} />
    ) : (
      <EmptyState
        illustration={illustration}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }

  return (
    <>
      {isLocked && (
        <UpgradeBanner
          reason="collaboration"
          title={t('list.lockedTitle')}
          message={t('list.lockedMessage')}
        />
      )}
      {MEMBER_GROUPS.map(group => {
        const groupMembers = members.filter(member => getMemberGroup(member) === group);
        return (
          groupMembers.length > 0 && (
            <Section key={group} title={t(`groups.${group}`)}>
              <CardList>
                {groupMembers.map(member => (
                  <MemberRow key={member.id} member={member} home={home} />
                ))}
              </CardList>
            </Section>
          )
        );
      })}
    </>
  );
}
