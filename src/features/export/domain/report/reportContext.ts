import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';
import type { NumberFormatters } from '@/shared/i18n/numberFormatters';

export interface ReportContext {
  homeName: string;
  today: CalendarDate;
  hasPrices: boolean;
  t: TFunction<['export', 'files']>;
  format: NumberFormatters & {
    /** Always includes the year, because the report is read years later. */
    fullDate: (date: CalendarDate) => string;
    quantity: (product: Pick<Item, 'quantity' | 'unit'>) => string;
  };
}
