import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isBlankOrDialable } from '@/features/professionals';
import type { CreateFields } from '@/shared/domain/entities';

export const ENTRY_TYPES = ['paint', 'appliance', 'purchase', 'professional'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];

export type EntryFields = CreateFields<'recordEntry'>;

export interface NewEntryValues {
  name: string;
  roomId: string | null;
  price: number | null;
  vendor: string;
  brand: string;
  modelNumber: string;
  serialNumber: string;
  trade: string;
  phone: string;
}

export const EMPTY_ENTRY_VALUES: NewEntryValues = {
  name: '',
  roomId: null,
  price: null,
  vendor: '',
  brand: '',
  modelNumber: '',
  serialNumber: '',
  trade: '',
  phone: '',
};

const FIELDS_BY_TYPE: Record<EntryType, Omit<EntryFields, 'name'>> = {
  paint: { kind: 'paint', category: 'paint' },
  appliance: { kind: 'purchase', category: 'appliance', isAppliance: true },
  purchase: { kind: 'purchase' },
  professional: { kind: 'professional' },
};

export function getEntryTypeFields(type: EntryType): Omit<EntryFields, 'name'> {
  return FIELDS_BY_TYPE[type];
}

export function createNewEntrySchema(
  type: EntryType,
  t: TFunction<['records', 'common']>,
): z.ZodType<EntryFields, NewEntryValues> {
  const optionalText = z.string().transform(text => text.trim() || null);
  return z
    .object({
      name: z.string().trim().min(1, t('common:nameRequired')),
      roomId: z.string().nullable(),
      price: z.number().nullable(),
      vendor: optionalText,
      brand: optionalText,
      modelNumber: optionalText,
      serialNumber: optionalText,
      trade: optionalText,
      phone: z
        .string()
        .trim()
        .refine(isBlankOrDialable, t('field.phoneInvalid'))
        .pipe(optionalText),
    })
    .transform(values => ({ ...values, ...getEntryTypeFields(type) }));
}
