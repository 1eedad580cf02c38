import { computeWarrantyEnd } from '../domain/warranty';

it('adds whole months', () => {
  expect(computeWarrantyEnd('2026-10-01', 24)).toBe('2028-10-01');
});

it('ends a warranty from 29 February on 28 February', () => {
  expect(computeWarrantyEnd('2028-02-29', 12)).toBe('2029-02-28');
});
