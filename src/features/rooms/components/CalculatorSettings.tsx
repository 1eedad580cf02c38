import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { CardList, ControlRow, NumberRow, OptionRow, SegmentedControl, Stepper } from '@/shared/ui';

import { DEFAULT_PAINT_COVERAGE_SQ_FT } from '../domain/calculators';
import { INPUT_LIMITS } from '../domain/inputLimits';
import { AREA_UNITS, type CalculatorInputs, getLayoutInputs } from '../domain/itemQuantity';
import { useCalculationText } from '../hooks/useCalculationText';
import { MeasureRow } from './MeasureRow';

const SURFACES: readonly CalculatorInputs['calcSurface'][] = [
  'floor',
  'walls',
  'ceiling',
  'custom',
];

interface SettingsProps {
  inputs: CalculatorInputs;
  onChange: (inputs: Partial<CalculatorInputs>) => void;
}

function MaterialRows({ inputs, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const maximum = INPUT_LIMITS.overagePct;
  return (
    <>
      <ControlRow label={t('settings.layout')}>
        <SegmentedControl
          label={t('settings.layout')}
          options={[
            { value: false, label: t('settings.straight') },
            { value: true, label: t('settings.diagonal') },
          ]}
          value={inputs.isDiagonal}
          onChange={isDiagonal => onChange(getLayoutInputs(isDiagonal))}
        />
      </ControlRow>
      <NumberRow
        label={t('settings.overage')}
        message={t('settings.overageHint')}
        suffix="%"
        decimalCount={0}
        value={inputs.overagePct}
        valueText={`${format.number(inputs.overagePct)}%`}
        validate={value =>
          (value ?? 0) > maximum ? t('settings.overageOutOfRange', { maximum }) : undefined
        }
        onSave={value => onChange({ overagePct: value ?? 0 })}
      />
      <MeasureRow
        label={t('settings.boxCoverage')}
        message={t('settings.boxCoverageHint')}
        measure="area"
        suffix={AREA_UNITS[format.units]}
        maximum={INPUT_LIMITS.boxCoverageSqFt}
        value={inputs.boxCoverageSqFt}
        onSave={boxCoverageSqFt => onChange({ boxCoverageSqFt })}
      />
    </>
  );
}

function PaintRows({ inputs, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { units } = useFormatters();
  const { describePaintCoverage } = useCalculationText();
  return (
    <>
      <ControlRow label={t('settings.coats')}>
        <Stepper
          label={t('settings.coats')}
          value={inputs.coatCount}
          minimum={1}
          maximum={INPUT_LIMITS.coatCount}
          onChange={coatCount => onChange({ coatCount })}
        />
      </ControlRow>
      <MeasureRow
        label={t('settings.paintCoverage')}
        message={t('settings.paintCoverageHint', {
          coverage: describePaintCoverage(DEFAULT_PAINT_COVERAGE_SQ_FT),
        })}
        measure="paintCoverage"
        suffix={t(`settings.paintCoverageUnit.${units}`)}
        maximum={INPUT_LIMITS.paintCoverageSqFt}
        value={inputs.paintCoverageSqFt}
        onSave={value => onChange({ paintCoverageSqFt: value ?? DEFAULT_PAINT_COVERAGE_SQ_FT })}
      />
    </>
  );
}

export function CalculatorSettings({ inputs, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { units } = useFormatters();
  const isMaterial = inputs.calcKind === 'tile' || inputs.calcKind === 'flooring';
  return (
    <CardList>
      <OptionRow
        label={t('settings.surface')}
        options={SURFACES.map(value => ({
          value,
          label: t(`surface.${value}`),
          description: t(`surfaceHint.${value}`),
        }))}
        value={inputs.calcSurface}
        onChange={calcSurface => onChange({ calcSurface })}
      />
      {inputs.calcSurface === 'custom' && (
        <MeasureRow
          label={t('settings.customArea')}
          measure="area"
          suffix={AREA_UNITS[units]}
          maximum={INPUT_LIMITS.customAreaSqFt}
          value={inputs.customAreaSqFt}
          onSave={customAreaSqFt => onChange({ customAreaSqFt })}
        />
      )}
      {isMaterial && <MaterialRows inputs={inputs} onChange={onChange} />}
      {inputs.calcKind === 'paint' && <PaintRows inputs={inputs} onChange={onChange} />}
    </CardList>
  );
}
