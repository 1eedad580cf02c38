import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Item } from '@/shared/domain/entities';

export type PaintFields = Pick<
  Item,
  'paintColor' | 'paintBrand' | 'paintCode' | 'paintSheen' | 'paintSurface' | 'paintSwatch'
>;

export type PaintValues = Record<keyof PaintFields, string>;

export const NO_PAINT: PaintFields = {
  paintColor: null,
  paintBrand: null,
  paintCode: null,
  paintSheen: null,
  paintSurface: null,
  paintSwatch: null,
};

const PAINTED_CATEGORIES: readonly Item['category'][] = ['paint', 'cabinetry', 'lumber', 'other'];

export function canHavePaintColor(
  item: Pick<Item, 'category' | 'isAppliance' | 'paintColor'>,
): boolean {
  return (
    item.paintColor !== null || (!item.isAppliance && PAINTED_CATEGORIES.includes(item.category))
  );
}

/** Returns `#RRGGBB` for six hex digits with an optional `#`, and null for any other `text`. */
export function parseSwatch(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

export function toPaintValues(paint: PaintFields): PaintValues {
  return {
    paintColor: paint.paintColor ?? '',
    paintBrand: paint.paintBrand ?? '',
    paintCode: paint.paintCode ?? '',
    paintSheen: paint.paintSheen ?? '',
    paintSurface: paint.paintSurface ?? '',
    paintSwatch: paint.paintSwatch ?? '',
  };
}

export function createPaintSchema(t: TFunction<'checklist'>): z.ZodType<PaintFields, PaintValues> {
  const optionalText = z.string().transform(text => text.trim() || null);
  return z.object({
    paintColor: z.string().trim().min(1, t('errors.paintName')),
    paintBrand: optionalText,
    paintCode: optionalText,
    paintSheen: optionalText,
    paintSurface: optionalText,
    paintSwatch: z
      .string()
      .refine(text => !text.trim() || parseSwatch(text), t('errors.paintSwatch'))
      .transform(parseSwatch),
  });
}
