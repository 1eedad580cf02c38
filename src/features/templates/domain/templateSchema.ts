import { z } from 'zod';

import { DEFAULT_LEAD_TIME_DAYS } from '@/features/schedule';
import type { ItemCategory } from '@/shared/domain/entities';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const percentageSchema = z.number().positive().max(100);

const calculatorSchema = z.strictObject({
  calcKind: z.enum(['floor_area', 'tile', 'flooring', 'paint']),
  calcSurface: z.enum(['floor', 'walls', 'ceiling', 'custom']),
  customAreaSqFt: z.number().positive().optional(),
  coatCount: z.int().positive().optional(),
});

const commonItemFields = {
  /** Stored on items as `templateItemId`, so it must not change between versions. */
  id: z.string().min(1),
  name: nameSchema,
  category: z.enum(Object.keys(DEFAULT_LEAD_TIME_DAYS) as ItemCategory[]),
  /** Replaces the category's icon. */
  icon: z
    .enum([
      'bathtub',
      'door',
      'dumpster',
      'fan',
      'hardware',
      'mirror',
      'oven',
      'roll',
      'shower',
      'sink',
      'toilet',
      'window',
    ])
    .optional(),
  /** The item's typical share of the project's budget. */
  costPct: percentageSchema,
  /** Overrides the category's default lead time. */
  leadTimeDays: z.int().nonnegative().optional(),
  isAppliance: z.boolean().optional(),
  tip: z.string().min(1).max(120).optional(),
};

const templateItemSchema = z.union([
  z.strictObject({ ...commonItemFields, calculator: calculatorSchema }),
  z.strictObject({ ...commonItemFields, quantity: z.number().positive(), unit: z.string().min(1) }),
]);

const templatePhaseSchema = z.strictObject({
  id: z.string().min(1),
  name: nameSchema,
  durationDays: z.int().min(1).max(365),
  items: z.array(templateItemSchema),
});

export const projectTemplateSchema = z.strictObject({
  key: z.enum(['kitchen', 'bathroom', 'basement', 'multiroom']),
  version: z.int().positive(),
  /** Labor's typical share of the project's budget. */
  laborCostPct: percentageSchema,
  phases: z.array(templatePhaseSchema).min(1),
});

export type ProjectTemplate = z.infer<typeof projectTemplateSchema>;
export type TemplateItem = z.infer<typeof templateItemSchema>;
