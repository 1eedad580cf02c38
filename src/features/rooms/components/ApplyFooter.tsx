import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Room } from '@/shared/domain/entities';
import { ActionSheet, Button, Footer } from '@/shared/ui';

import type { Calculation } from '../application/buildCalculatorChanges';
import { useApplyAction } from '../hooks/useApplyAction';
import { useCalculationText } from '../hooks/useCalculationText';

interface ApplyFooterProps {
  room: Room;
  calculation: Calculation;
  targetItem: Item | undefined;
}

export function ApplyFooter({ room, calculation, targetItem }: ApplyFooterProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { describeQuantity } = useCalculationText();
  const { button, choices, choiceSheet } = useApplyAction(room, calculation, targetItem);
  return (
    <Footer>
      <Button {...button} />
      {choiceSheet.isOpen && (
        <ActionSheet
          title={t('apply.title', { quantity: describeQuantity(calculation.result) })}
          actions={choices}
          onClose={choiceSheet.close}
        />
      )}
    </Footer>
  );
}
