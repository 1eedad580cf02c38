import { roundTo } from '@/shared/domain/decimal';
import type { Item } from '@/shared/domain/entities';

import {
  computeMaterialQuantity,
  computePaintGallons,
  computePaintLiters,
  DEFAULT_COAT_COUNT,
  DEFAULT_OVERAGE_PCT,
  DEFAULT_PAINT_COVERAGE_SQ_FT,
  DIAGONAL_OVERAGE_PCT,
} from './calculators';
import { type HomeUnits, toHomeUnits } from './measurements';
import { computeFloorArea, computeNetWallArea, type RoomDimensions } from './roomAreas';

export type CalculatorInputs = Pick<
  Item,
  | 'calcKind'
  | 'calcSurface'
  | 'customAreaSqFt'
  | 'overagePct'
  | 'isDiagonal'
  | 'boxCoverageSqFt'
  | 'coatCount'
  | 'paintCoverageSqFt'
>;

export type CalculatorKind = Exclude<Item['calcKind'], 'none'>;

export const CALCULATOR_KINDS: readonly CalculatorKind[] = [
  'floor_area',
  'tile',
  'flooring',
  'paint',
];

export type ItemQuantity = Pick<Item, 'quantity' | 'unit'>;

export const AREA_UNITS: Record<HomeUnits, string> = { imperial: 'sq ft', metric: 'm²' };
const AREA_DECIMAL_COUNT = 2;

export function getDefaultCalculatorInputs(calcKind: Item['calcKind']): CalculatorInputs {
  return {
    calcKind,
    calcSurface: calcKind === 'paint' ? 'walls' : 'floor',
    customAreaSqFt: null,
    overagePct: DEFAULT_OVERAGE_PCT,
    isDiagonal: false,
    boxCoverageSqFt: null,
    coatCount: DEFAULT_COAT_COUNT,
    paintCoverageSqFt: DEFAULT_PAINT_COVERAGE_SQ_FT,
  };
}

export function getLayoutInputs(isDiagonal: boolean): Partial<CalculatorInputs> {
  return { isDiagonal, overagePct: isDiagonal ? DIAGONAL_OVERAGE_PCT : DEFAULT_OVERAGE_PCT };
}

/** Copies only the calculator's fields from an item. */
export function getCalculatorInputs(item: CalculatorInputs): CalculatorInputs {
  return {
    calcKind: item.calcKind,
    calcSurface: item.calcSurface,
    customAreaSqFt: item.customAreaSqFt,
    overagePct: item.overagePct,
    isDiagonal: item.isDiagonal,
    boxCoverageSqFt: item.boxCoverageSqFt,
    coatCount: item.coatCount,
    paintCoverageSqFt: item.paintCoverageSqFt,
  };
}

/** Returns square feet, or null while the measurements that the surface needs are missing. */
export function computeSurfaceArea(room: RoomDimensions, inputs: CalculatorInputs): number | null {
  switch (inputs.calcSurface) {
    case 'floor':
    case 'ceiling':
      return computeFloorArea(room);
    case 'walls':
      return computeNetWallArea(room);
    case 'custom':
      return inputs.customAreaSqFt ?? null;
  }
}

function toAreaQuantity(areaSqFt: number, units: HomeUnits): ItemQuantity {
  const quantity = roundTo(toHomeUnits(areaSqFt, 'area', units), AREA_DECIMAL_COUNT);
  return { quantity, unit: AREA_UNITS[units] };
}

/** Returns null when `inputs.calcKind` is `none` or the surface is not measured. */
export function calculateItemQuantity(
  room: RoomDimensions,
  inputs: CalculatorInputs,
  units: HomeUnits,
): ItemQuantity | null {
  const areaSqFt = computeSurfaceArea(room, inputs);
  if (areaSqFt === null) {
    return null;
  }
  switch (inputs.calcKind) {
    case 'none':
      return null;
    case 'floor_area':
      return toAreaQuantity(areaSqFt, units);
    case 'tile':
    case 'flooring': {
      const { requiredSqFt, boxCount } = computeMaterialQuantity({
        areaSqFt,
        overagePct: inputs.overagePct,
        boxCoverageSqFt: inputs.boxCoverageSqFt,
      });
      return boxCount === null
        ? toAreaQuantity(requiredSqFt, units)
        : { quantity: boxCount, unit: boxCount === 1 ? 'box' : 'boxes' };
    }
    case 'paint': {
      const paint = {
        areaSqFt,
        coatCount: inputs.coatCount,
        coverageSqFt: inputs.paintCoverageSqFt,
      };
      return units === 'metric'
        ? { quantity: computePaintLiters(paint), unit: 'L' }
        : { quantity: computePaintGallons(paint), unit: 'gal' };
    }
  }
}
