import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { DateProposal } from '@/shared/domain/entities';
import { Card, Icon, IconTile, Text } from '@/shared/ui';

import { useProposalReview } from '../hooks/useProposalReview';
import { DecisionButtons } from './DecisionButtons';

interface ProposalCardProps {
  proposal: DateProposal;
  projectName?: string;
}

export function ProposalCard({ proposal, projectName }: ProposalCardProps): ReactNode {
  const navigation = useNavigation();
  const review = useProposalReview(proposal);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ProposalReview', { proposalId: proposal.id })}
        className="gap-2.5 p-3.5 pb-3 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <IconTile icon={HardHat} tone="accent" />
          <View className="flex-1">
            <Text variant="bodyStrong">{review.title}</Text>
            <Text variant="secondary" numberOfLines={3}>
              {[projectName, review.subtitle].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="secondary"
            color={review.proposedSchedule ? 'foreground' : 'warning'}
            className="flex-1"
          >
            {review.effectText}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </View>
      </Pressable>
      <View className="gap-2 px-3.5 pb-3.5">
        <DecisionButtons review={review} />
      </View>
    </Card>
  );
}
