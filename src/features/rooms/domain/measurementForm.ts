import { z } from 'zod';

import { roundTo } from '@/shared/domain/decimal';
import { INCHES_PER_FOOT } from '@/shared/domain/units';

import { fromHomeUnits, type HomeUnits, splitFeetAndInches, toHomeUnits } from './measurements';
import { computeGrossWallArea, type RoomDimensions } from './roomAreas';

export const MAX_DIMENSION_FT = 200;
export const ENTRY_DECIMAL_COUNT = 3;

export const LENGTH_FIELDS = ['lengthFt', 'widthFt', 'heightFt'] as const;
export type LengthFieldName = (typeof LENGTH_FIELDS)[number];

/** Typical sizes, in square feet or square meters. */
export const OPENING_PRESETS = [
  { key: 'door', imperial: 20, metric: 1.9 },
  { key: 'window', imperial: 15, metric: 1.4 },
  { key: 'smallWindow', imperial: 6, metric: 0.6 },
  { key: 'patioDoor', imperial: 40, metric: 3.7 },
] as const;

/** `feetOrMeters` is in the home's units. `inches` stays null in a metric home. */
export interface LengthEntry {
  feetOrMeters: number | null;
  inches: number | null;
}

export type MeasurementEntries = Record<LengthFieldName, LengthEntry> & {
  name: string;
  /** In square feet or square meters. */
  openings: number | null;
};

export interface MeasurementMessages {
  nameRequired: string;
  lengthOutOfRange: string;
  openingsTooLarge: string;
}

function toLengthEntry(lengthFt: number | null, units: HomeUnits): LengthEntry {
  if (lengthFt === null) {
    return { feetOrMeters: null, inches: null };
  }
  if (units === 'metric') {
    return {
      feetOrMeters: roundTo(toHomeUnits(lengthFt, 'length', units), ENTRY_DECIMAL_COUNT),
      inches: null,
    };
  }
  const { feet, inches } = splitFeetAndInches(lengthFt);
  return { feetOrMeters: feet, inches: inches || null };
}

function toFeet({ feetOrMeters, inches }: LengthEntry, units: HomeUnits): number | null {
  if (feetOrMeters === null && inches === null) {
    return null;
  }
  const lengthFt =
    fromHomeUnits(feetOrMeters ?? 0, 'length', units) + (inches ?? 0) / INCHES_PER_FOOT;
  // Converting 60.96 m can land a rounding error above the limit that it equals.
  return roundTo(lengthFt, 6) === MAX_DIMENSION_FT ? MAX_DIMENSION_FT : lengthFt;
}

export function toEntries(
  room: RoomDimensions & { name: string },
  units: HomeUnits,
): MeasurementEntries {
  return {
    name: room.name,
    lengthFt: toLengthEntry(room.lengthFt, units),
    widthFt: toLengthEntry(room.widthFt, units),
    heightFt: toLengthEntry(room.heightFt, units),
    openings: roundTo(toHomeUnits(room.openingsSqFt, 'area', units), ENTRY_DECIMAL_COUNT) || null,
  };
}

export function toDimensions(entries: MeasurementEntries, units: HomeUnits): RoomDimensions {
  return {
    lengthFt: toFeet(entries.lengthFt, units),
    widthFt: toFeet(entries.widthFt, units),
    heightFt: toFeet(entries.heightFt, units),
    openingsSqFt: fromHomeUnits(entries.openings ?? 0, 'area', units),
  };
}

/** Leaves out untouched fields, so they are neither rounded nor written over another device's edit. */
export function getEditedDimensions(
  initialEntries: MeasurementEntries,
  entries: MeasurementEntries,
  units: HomeUnits,
): Partial<RoomDimensions> {
  const before = toDimensions(initialEntries, units);
  const after = toDimensions(entries, units);
  const editedFields = [...LENGTH_FIELDS, 'openingsSqFt' as const].filter(
    field => before[field] !== after[field],
  );
  return Object.fromEntries(editedFields.map(field => [field, after[field]]));
}

export function createMeasurementSchema(
  units: HomeUnits,
  messages: MeasurementMessages,
): z.ZodType<MeasurementEntries, MeasurementEntries> {
  const length = z
    .object({ feetOrMeters: z.number().nullable(), inches: z.number().nullable() })
    .refine(entry => {
      const lengthFt = toFeet(entry, units);
      return lengthFt === null || (lengthFt > 0 && lengthFt <= MAX_DIMENSION_FT);
    }, messages.lengthOutOfRange);
  return z
    .object({
      name: z.string().trim().min(1, messages.nameRequired),
      lengthFt: length,
      widthFt: length,
      heightFt: length,
      openings: z.number().nullable(),
    })
    .refine(
      entries => {
        const dimensions = toDimensions(entries, units);
        const wallAreaSqFt = computeGrossWallArea(dimensions) ?? 4 * MAX_DIMENSION_FT ** 2;
        return roundTo(wallAreaSqFt - dimensions.openingsSqFt, 6) > 0;
      },
      { path: ['openings'], message: messages.openingsTooLarge },
    );
}
