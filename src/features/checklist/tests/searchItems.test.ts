import { searchItems } from '../domain/searchItems';

const SINK = { name: 'Undermount sink', vendor: 'Harbor Plumbing' };
const ITEMS = [SINK, { name: 'Sink base cabinet', vendor: null }];

it('matches every word against the name and the vendor, ignoring case', () => {
  expect(searchItems(ITEMS, 'harbor SINK')).toEqual([SINK]);
});

it('returns every item for a blank query', () => {
  expect(searchItems(ITEMS, ' ')).toEqual(ITEMS);
});
