import { roundTo } from '@/shared/domain/decimal';
import { LITERS_PER_GALLON } from '@/shared/domain/units';

export const DEFAULT_OVERAGE_PCT = 10;
export const DIAGONAL_OVERAGE_PCT = 15;
export const DEFAULT_COAT_COUNT = 2;
export const DEFAULT_PAINT_COVERAGE_SQ_FT = 350;

// Finer than any measurement, and coarser than the error that a few float operations accumulate.
const SIGNIFICANT_DECIMAL_COUNT = 7;

interface MaterialInput {
  areaSqFt: number;
  overagePct?: number;
  boxCoverageSqFt?: number | null;
}

export interface MaterialQuantity {
  requiredSqFt: number;
  /** Null when `boxCoverageSqFt` is not set. */
  boxCount: number | null;
}

interface PaintInput {
  areaSqFt: number;
  coatCount?: number;
  /** The area that one gallon covers with one coat. */
  coverageSqFt?: number;
}

/** Rounds up after removing floating-point error, so 110.00000000000001 gives 110 and not 111. */
function roundUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.ceil(roundTo(value * scale, SIGNIFICANT_DECIMAL_COUNT)) / scale;
}

export function computeMaterialQuantity({
  areaSqFt,
  overagePct = DEFAULT_OVERAGE_PCT,
  boxCoverageSqFt,
}: MaterialInput): MaterialQuantity {
  const requiredSqFt = (areaSqFt * (100 + overagePct)) / 100;
  return {
    requiredSqFt,
    boxCount: boxCoverageSqFt ? roundUp(requiredSqFt / boxCoverageSqFt) : null,
  };
}

/** Returns the unrounded volume in US gallons. */
export function computePaintVolume({
  areaSqFt,
  coatCount = DEFAULT_COAT_COUNT,
  coverageSqFt = DEFAULT_PAINT_COVERAGE_SQ_FT,
}: PaintInput): number {
  return (areaSqFt * coatCount) / coverageSqFt;
}

/** Returns whole US gallons. */
export function computePaintGallons(input: PaintInput): number {
  return roundUp(computePaintVolume(input));
}

/** Returns liters rounded up to a tenth, converted from the unrounded volume. */
export function computePaintLiters(input: PaintInput): number {
  return roundUp(computePaintVolume(input) * LITERS_PER_GALLON, 1);
}
