import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';

import { computeMaterialQuantity, computePaintVolume } from '../domain/calculators';
import {
  type CalculatorInputs,
  computeSurfaceArea,
  type ItemQuantity,
} from '../domain/itemQuantity';
import { toHomeUnits } from '../domain/measurements';
import type { RoomDimensions } from '../domain/roomAreas';

const UNIT_KEYS: Partial<Record<string, 'boxes' | 'gallons'>> = {
  box: 'boxes',
  boxes: 'boxes',
  gal: 'gallons',
};

export interface CalculationText {
  /** "7 boxes", "2 gallons" or "132 sq ft" */
  describeQuantity: (quantity: ItemQuantity) => string;
  /** "350 sq ft a gallon" or "8.59 m² a liter" */
  describePaintCoverage: (coverageSqFt: number) => string;
  /** One line of arithmetic per step, and none while the surface is not measured. */
  describeSteps: (room: RoomDimensions, inputs: CalculatorInputs) => string[];
}

export function useCalculationText(): CalculationText {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const { units } = format;

  const describeQuantity = ({ quantity, unit }: ItemQuantity): string => {
    if (quantity === 0) {
      return t('quantity.unknown');
    }
    const unitKey = UNIT_KEYS[unit];
    const value = format.number(quantity);
    return unitKey ? t(`quantity.${unitKey}`, { count: quantity, value }) : `${value} ${unit}`;
  };

  const describePaintCoverage = (coverageSqFt: number): string =>
    t(`paintCoverage.${units}`, {
      value: format.number(toHomeUnits(coverageSqFt, 'paintCoverage', units)),
    });

  const describeSurface = (
    room: RoomDimensions,
    { calcSurface }: CalculatorInputs,
    areaSqFt: number,
  ): string =>
    t(`steps.${calcSurface}`, {
      length: format.length(room.lengthFt ?? 0),
      width: format.length(room.widthFt ?? 0),
      height: format.length(room.heightFt ?? 0),
      openings: format.area(room.openingsSqFt),
      area: format.area(areaSqFt),
    });

  const describeMaterial = (
    { overagePct, boxCoverageSqFt }: CalculatorInputs,
    areaSqFt: number,
  ): string[] => {
    const { requiredSqFt, boxCount } = computeMaterialQuantity({
      areaSqFt,
      overagePct,
      boxCoverageSqFt,
    });
    const overageStep = t('steps.overage', {
      area: format.area(areaSqFt),
      overage: format.number(overagePct),
      required: format.area(requiredSqFt),
    });
    if (!boxCount || !boxCoverageSqFt) {
      return [overageStep];
    }
    const boxStep = t('steps.boxes', {
      count: boxCount,
      coverage: format.area(boxCoverageSqFt),
      spare: format.area(Math.max(boxCount * boxCoverageSqFt - requiredSqFt, 0)),
    });
    return [overageStep, boxStep];
  };

  const describePaint = (
    { coatCount, paintCoverageSqFt }: CalculatorInputs,
    areaSqFt: number,
  ): string => {
    const gallons = computePaintVolume({ areaSqFt, coatCount, coverageSqFt: paintCoverageSqFt });
    return t('steps.paint', {
      count: coatCount,
      area: format.area(areaSqFt),
      coverage: describePaintCoverage(paintCoverageSqFt),
      volume: format.number(toHomeUnits(gallons, 'volume', units)),
    });
  };

  const describeSteps = (room: RoomDimensions, inputs: CalculatorInputs): string[] => {
    const areaSqFt = computeSurfaceArea(room, inputs);
    if (areaSqFt === null) {
      return [];
    }
    const surfaceStep = describeSurface(room, inputs, areaSqFt);
    switch (inputs.calcKind) {
      case 'paint':
        return [surfaceStep, describePaint(inputs, areaSqFt)];
      case 'tile':
      case 'flooring':
        return [surfaceStep, ...describeMaterial(inputs, areaSqFt)];
      default:
        return [surfaceStep];
    }
  };

  return { describeQuantity, describePaintCoverage, describeSteps };
}
