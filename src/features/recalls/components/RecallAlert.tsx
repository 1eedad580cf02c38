import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow, CardList } from '@/shared/ui';

import { listOpenRecallNumbers, type Product } from '../domain/recallState';
import { useRecallDecisions } from '../hooks/useRecallDecisions';
import { useRecallState } from '../hooks/useRecallState';
import { RECALL_APPEARANCES } from './recallAppearance';
import { RecallNoticeRows } from './RecallNoticeRows';

/** An undismissed match, for the top of a detail screen. Renders nothing without one. */
export function RecallAlert({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('recalls');
  const state = useRecallState(product);
  const decisions = useRecallDecisions(product);
  if (state !== 'possible' && state !== 'confirmed') return null;

  const { serialNumber } = product;
  const shouldShowSerialNumber = state === 'possible' && serialNumber;
  return (
    <Banner
      {...RECALL_APPEARANCES[state]}
      title={t(`state.${state}.title`)}
      message={
        shouldShowSerialNumber
          ? t('state.possible.messageWithSerialNumber', { serialNumber })
          : t(`state.${state}.message`)
      }
    >
      <CardList>
        <RecallNoticeRows recallNumbers={listOpenRecallNumbers(product)} />
      </CardList>
      {decisions && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t(state === 'possible' ? 'decision.dismiss' : 'decision.resolve')}
            onPress={decisions.dismissRecall}
          />
          {state === 'possible' && (
            <Button isCompact label={t('decision.confirm')} onPress={decisions.confirmRecall} />
          )}
        </ButtonRow>
      )}
    </Banner>
  );
}
