import type { Home } from '@/shared/domain/entities';
import {
  INCHES_PER_FOOT,
  LITERS_PER_GALLON,
  METERS_PER_FOOT,
  SQUARE_METERS_PER_SQUARE_FOOT,
} from '@/shared/domain/units';
import { roundTo } from '@/shared/domain/decimal';

export type HomeUnits = Home['units'];

/** Stored as feet, square feet, gallons and square feet per gallon, whatever the home's units are. */
export type Measure = 'length' | 'area' | 'volume' | 'paintCoverage';

const METRIC_FACTORS: Record<Measure, number> = {
  length: METERS_PER_FOOT,
  area: SQUARE_METERS_PER_SQUARE_FOOT,
  volume: LITERS_PER_GALLON,
  paintCoverage: SQUARE_METERS_PER_SQUARE_FOOT / LITERS_PER_GALLON,
};

export function toHomeUnits(storedValue: number, measure: Measure, units: HomeUnits): number {
  return units === 'metric' ? storedValue * METRIC_FACTORS[measure] : storedValue;
}

export function fromHomeUnits(value: number, measure: Measure, units: HomeUnits): number {
  return units === 'metric' ? value / METRIC_FACTORS[measure] : value;
}

/** Rounds to a thousandth of an inch first, so the result never has 12 inches. */
export function splitFeetAndInches(lengthFt: number): { feet: number; inches: number } {
  const totalInches = roundTo(lengthFt * INCHES_PER_FOOT, 3);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  return { feet, inches: roundTo(totalInches - feet * INCHES_PER_FOOT, 3) };
}
