import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Text } from '@/shared/ui';

import type { ProposalReview } from '../hooks/useProposalReview';

export function DecisionButtons({ review }: { review: ProposalReview }): ReactNode {
  const { t } = useTranslation('proposals');
  const { proposedSchedule, canDecide, isOnline, approval, rejection } = review;
  if (!canDecide) return <Text variant="secondary">{t('errors.readOnly')}</Text>;

  return (
    <>
      {!isOnline && <Text variant="secondary">{t('review.offline')}</Text>}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('review.reject')}
          isBusy={rejection.isPending}
          isDisabled={!isOnline || approval.isPending}
          onPress={rejection.send}
        />
        {proposedSchedule && (
          <Button
            isCompact
            label={t('review.approve')}
            isBusy={approval.isPending}
            isDisabled={!isOnline || rejection.isPending}
            onPress={approval.send}
          />
        )}
      </ButtonRow>
    </>
  );
}
