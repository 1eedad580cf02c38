import { i18n } from '@/app/i18n';
import { createNumberFormatters } from '@/shared/i18n/numberFormatters';

import type { ReportContext } from '../domain/report/reportContext';

export function createReportContext(overrides: Partial<ReportContext> = {}): ReportContext {
  return {
    homeName: 'Maple Street',
    today: '2027-01-11',
    hasPrices: true,
    t: i18n.getFixedT(null, ['export', 'files']),
    format: {
      ...createNumberFormatters('en-US', { currency: 'USD', units: 'imperial' }, i18n.t),
      fullDate: date => date,
      quantity: ({ quantity, unit }) => `${quantity} ${unit}`,
    },
    ...overrides,
  };
}
