import { computeArrival } from '../domain/arrival';
import { summarizeSupply } from '../domain/phaseSupply';
import { createItem } from './fixtures';

const TODAY = '2027-01-11';

describe('computeArrival', () => {
  it('prefers the delivery estimate to the order date', () => {
    const item = createItem({ deliveryEstimate: '2027-02-05', orderDate: '2027-01-10' });

    expect(computeArrival(item, TODAY)).toEqual({ kind: 'expected', date: '2027-02-05' });
  });

  it('adds the lead time to the order date when there is no estimate', () => {
    const item = createItem({ orderDate: '2027-01-10' });

    expect(computeArrival(item, TODAY)).toEqual({ kind: 'expected', date: '2027-01-20' });
  });

  it('counts an overdue item as arriving today', () => {
    const item = createItem({ deliveryEstimate: '2027-01-10' });

    expect(computeArrival(item, TODAY)).toEqual({ kind: 'overdue', date: TODAY });
  });

  it('assumes that an unordered item is ordered today, with three buffer days', () => {
    const item = createItem({ status: 'to_order' });

    expect(computeArrival(item, TODAY)).toEqual({ kind: 'unordered', date: '2027-01-24' });
  });

  it('has no arrival for a delivered item', () => {
    const item = createItem({ status: 'delivered', deliveryEstimate: '2027-02-05' });

    expect(computeArrival(item, TODAY)).toBeNull();
  });

  it('has no arrival for an order with neither date', () => {
    expect(computeArrival(createItem({}), TODAY)).toBeNull();
  });
});

describe('summarizeSupply', () => {
  it('counts delivered and installed items as on site', () => {
    const items = (['to_order', 'shipped', 'delivered', 'installed'] as const).map(status =>
      createItem({ status }),
    );

    expect(summarizeSupply(items, TODAY).get('b')).toMatchObject({ itemCount: 4, onSiteCount: 2 });
  });
});
