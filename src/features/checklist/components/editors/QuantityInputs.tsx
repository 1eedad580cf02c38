import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { Chip, ChipGroup, type FieldProps, NumberField, TextField } from '@/shared/ui';

import { MAX_UNIT_LENGTH } from '../../domain/itemFormSchemas';
import { SUGGESTED_UNITS } from '../../domain/quantityUnits';

interface QuantityInputsProps {
  quantityField: Omit<FieldProps<number | null>, 'label'>;
  unitField: Omit<FieldProps<string>, 'label'>;
}

export function QuantityInputs({ quantityField, unitField }: QuantityInputsProps): ReactNode {
  const { t } = useTranslation('checklist');
  const { units } = useFormatters();
  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <NumberField label={t('details.quantity')} {...quantityField} />
        </View>
        <View className="flex-1">
          <TextField
            label={t('details.unit')}
            autoCapitalize="none"
            maxLength={MAX_UNIT_LENGTH}
            {...unitField}
          />
        </View>
      </View>
      <ChipGroup>
        {SUGGESTED_UNITS[units].map(unit => (
          <Chip
            key={unit}
            kind="filter"
            label={unit}
            isSelected={unit === unitField.value}
            onPress={() => unitField.onChange(unit)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
