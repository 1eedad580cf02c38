import { getWarrantyStatus } from '../domain/warrantyStatus';

it.each([
  ['2027-01-10', { kind: 'ended' }],
  ['2027-01-11', { kind: 'endingSoon', dayCount: 0 }],
  ['2027-03-12', { kind: 'endingSoon', dayCount: 60 }],
  ['2027-03-13', { kind: 'endingThisYear' }],
  ['2031-01-30', { kind: 'active', endYear: '2031' }],
])('on 2027-01-11, a warranty until %s is %j', (warrantyUntil, expectedStatus) => {
  expect(getWarrantyStatus(warrantyUntil, '2027-01-11')).toEqual(expectedStatus);
});
