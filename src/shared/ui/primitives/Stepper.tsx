import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '@/shared/domain/decimal';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  label: string;
  value: number;
  valueText?: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText = String(value),
  minimum,
  maximum,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const changeBy = (amount: number): void => onChange(clamp(value + amount, minimum, maximum));
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        isFilled
        icon={Minus}
        color="foreground"
        label={t('decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <Text variant="bodyStrong" aria-live="polite" className="min-w-16 shrink text-center">
        {valueText}
      </Text>
      <IconButton
        isFilled
        icon={Plus}
        color="foreground"
        label={t('increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
