import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Text } from '@/shared/ui';

import type { CalculatorInputs, ItemQuantity } from '../domain/itemQuantity';
import type { RoomDimensions } from '../domain/roomAreas';
import { useCalculationText } from '../hooks/useCalculationText';

interface CalculationResultProps {
  room: RoomDimensions;
  inputs: CalculatorInputs;
  result: ItemQuantity | undefined;
}

export function CalculationResult({ room, inputs, result }: CalculationResultProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { describeQuantity, describeSteps } = useCalculationText();
  if (!result) {
    return (
      <Banner
        tone="info"
        icon={Ruler}
        title={t('missing.title')}
        message={t(`missing.${inputs.calcSurface}`)}
      />
    );
  }
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="gap-0.5 rounded-card bg-info-fill px-4 py-3.5"
    >
      <Text variant="figure" color="info">
        {describeQuantity(result)}
      </Text>
      {describeSteps(room, inputs).map(step => (
        <Text key={step} variant="secondary" color="info">
          {step}
        </Text>
      ))}
    </View>
  );
}
