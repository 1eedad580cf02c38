import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { roundTo } from '@/shared/domain/decimal';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { NumberRow } from '@/shared/ui';

import { ENTRY_DECIMAL_COUNT } from '../domain/measurementForm';
import { fromHomeUnits, type Measure, toHomeUnits } from '../domain/measurements';

interface MeasureRowProps {
  label: string;
  message?: string;
  measure: Measure;
  suffix: string;
  /** `maximum`, `value` and the saved value are in stored (imperial) units. */
  maximum: number;
  value: number | null;
  onSave: (value: number | null) => void;
}

/** Edits an optional positive measure in the home's units. */
export function MeasureRow({
  measure,
  maximum,
  value,
  onSave,
  ...rowProps
}: MeasureRowProps): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const { units } = format;
  const shownMaximum = Math.floor(toHomeUnits(maximum, measure, units));
  const shownValue =
    value === null ? null : roundTo(toHomeUnits(value, measure, units), ENTRY_DECIMAL_COUNT);
  return (
    <NumberRow
      {...rowProps}
      decimalCount={ENTRY_DECIMAL_COUNT}
      value={shownValue}
      valueText={
        shownValue === null
          ? null
          : `${format.number(shownValue, ENTRY_DECIMAL_COUNT)} ${rowProps.suffix}`
      }
      validate={entry =>
        entry === null || (entry > 0 && entry <= shownMaximum)
          ? undefined
          : t('settings.measureOutOfRange', { maximum: format.number(shownMaximum) })
      }
      onSave={entry => onSave(entry === null ? null : fromHomeUnits(entry, measure, units))}
    />
  );
}
