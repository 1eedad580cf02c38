import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Item } from '@/shared/domain/entities';

export const MAX_QUANTITY = 1_000_000;
export const MAX_LEAD_TIME_DAYS = 365;
export const MAX_UNIT_LENGTH = 40;

export type QuantityValues = { quantity: number | null; unit: string };
export type QuantityFields = Pick<Item, 'quantity' | 'unit'>;

type IdentityFields = Pick<Item, 'name' | 'category' | 'phaseId'>;
export type NewItemValues = IdentityFields & QuantityValues;
export type NewItemOutput = IdentityFields & QuantityFields;

export function createQuantitySchema(
  t: TFunction<'checklist'>,
): z.ZodType<QuantityFields, QuantityValues> {
  const error = t('errors.quantity', { maximum: MAX_QUANTITY });
  return z.object({
    quantity: z.number().nullable().pipe(z.number(error).positive(error).max(MAX_QUANTITY, error)),
    unit: z.string().trim().min(1, t('errors.unit')),
  });
}

export function createNewItemSchema(
  t: TFunction<'checklist'>,
): z.ZodType<NewItemOutput, NewItemValues> {
  return z.intersection(
    createQuantitySchema(t),
    z.object({
      name: z.string().trim().min(1, t('errors.name')),
      category: z.custom<Item['category']>(),
      phaseId: z.string().nullable(),
    }),
  );
}
