import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowsBy } from '@/shared/sync';
import { CardList, Section, useDisclosure } from '@/shared/ui';

import { sortByLatestChange } from '../domain/proposals';
import { OwnProposalRow } from './OwnProposalRow';

const COLLAPSED_ROW_COUNT = 3;

/** A contractor's proposals for `projectId`, which are the only ones that their device has. */
export function OwnProposalsSection({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation(['proposals', 'common']);
  const proposals = sortByLatestChange(useRowsBy('dateProposal', 'projectId', projectId));
  const fullList = useDisclosure();
  if (proposals.length === 0) return null;
  const isCollapsed = !fullList.isOpen && proposals.length > COLLAPSED_ROW_COUNT;

  return (
    <Section
      title={t('own.section')}
      action={isCollapsed ? { label: t('common:seeAll'), onPress: fullList.open } : undefined}
    >
      <CardList>
        {proposals.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map(proposal => (
          <OwnProposalRow key={proposal.id} proposal={proposal} />
        ))}
      </CardList>
    </Section>
  );
}
