import { computeMissingQuantity, computeShortfall } from '../domain/checkIn';

it('counts what did not come as missing', () => {
  expect(computeMissingQuantity(14, { receivedQuantity: 12, damagedQuantity: 1 })).toBe(2);
});

it('adds damaged units to the shortfall', () => {
  expect(computeShortfall(14, { receivedQuantity: 12, damagedQuantity: 1 })).toBe(3);
});

it('lets surplus units make up for damaged ones', () => {
  expect(computeShortfall(14, { receivedQuantity: 16, damagedQuantity: 2 })).toBe(0);
});

it('has no floating-point residue for decimal quantities', () => {
  expect(computeShortfall(12.3, { receivedQuantity: 12.1, damagedQuantity: 0.1 })).toBe(0.3);
});

it('subtracts replacements that are already on the checklist', () => {
  const counts = { receivedQuantity: 12, damagedQuantity: 1 };

  expect(computeShortfall(14, counts, [{ quantity: 2 }])).toBe(1);
});
