import type { ForecastItem } from '../domain/phaseSupply';

export { createSchedule, listStartDates } from '../../schedule/tests/fixtures';

export function createItem(overrides: Partial<ForecastItem>): ForecastItem {
  return {
    id: 'item',
    name: 'Cabinets',
    phaseId: 'b',
    category: 'tile',
    status: 'ordered',
    leadTimeDays: null,
    orderDate: null,
    deliveryEstimate: null,
    isBlocking: true,
    ...overrides,
  };
}
