import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhaseTimeline } from '@/features/schedule';
import type { DateProposal } from '@/shared/domain/entities';
import { CardList, Footer, ListRow, ScrollBody, Section, Text } from '@/shared/ui';

import { useProposalReview } from '../hooks/useProposalReview';
import { DecisionButtons } from './DecisionButtons';
import { MovedOrderDates } from './MovedOrderDates';
import { ProposalBadge } from './ProposalBadge';

export function ProposalDetail({ proposal }: { proposal: DateProposal }): ReactNode {
  const { t } = useTranslation('proposals');
  const review = useProposalReview(proposal);
  const isPending = proposal.status === 'pending';
  const preview = isPending ? review.proposedSchedule : null;

  return (
    <>
      <ScrollBody>
        <CardList>
          <ListRow
            icon={HardHat}
            tone="accent"
            title={review.title}
            subtitle={review.subtitle}
            trailing={!preview && <ProposalBadge proposal={proposal} />}
          />
        </CardList>
        <Section title={t(preview ? 'ifApproved' : 'currentSchedule')}>
          <PhaseTimeline schedule={preview ?? review.schedule} baseline={review.schedule} />
        </Section>
        {preview && (
          <MovedOrderDates
            projectId={proposal.projectId}
            before={review.schedule}
            after={preview}
          />
        )}
      </ScrollBody>
      {isPending && (
        <Footer>
          <Text variant="secondary" color={preview ? 'foreground' : 'warning'}>
            {review.effectText}
          </Text>
          <DecisionButtons review={review} />
        </Footer>
      )}
    </>
  );
}
