import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { NumberField, useFormField } from '@/shared/ui';

import {
  ENTRY_DECIMAL_COUNT,
  type LengthFieldName,
  type MeasurementEntries,
} from '../domain/measurementForm';

interface LengthFieldProps {
  control: Control<MeasurementEntries>;
  name: LengthFieldName;
  shouldFocus: boolean;
}

/** Meters, or feet beside inches. */
export function LengthField({ control, name, shouldFocus }: LengthFieldProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { units } = useFormatters();
  const { value, onChange, error } = useFormField(control, name);
  const label = t(`form.${name}`);
  return (
    <View className="flex-row gap-2">
      <View className="flex-[3]">
        <NumberField
          label={label}
          suffix={t(`form.lengthUnit.${units}`)}
          decimalCount={ENTRY_DECIMAL_COUNT}
          autoFocus={shouldFocus}
          error={error}
          value={value.feetOrMeters}
          onChange={feetOrMeters => onChange({ ...value, feetOrMeters })}
        />
      </View>
      {units === 'imperial' && (
        <View className="flex-[2]">
          <NumberField
            label={t('form.inches')}
            aria-label={t('form.inchesOf', { label })}
            decimalCount={ENTRY_DECIMAL_COUNT}
            value={value.inches}
            onChange={inches => onChange({ ...value, inches })}
          />
        </View>
      )}
    </View>
  );
}
