import { abbreviateTracking, buildTrackingUrl, listCarrierNames } from '../domain/carriers';

it('builds a tracking URL without the spaces of a typed number', () => {
  expect(buildTrackingUrl('UPS', '1Z 999 AA1')).toBe('https://www.ups.com/track?tracknum=1Z999AA1');
});

it('escapes the tracking number', () => {
  expect(buildTrackingUrl('UPS', 'A&b=1')).toBe('https://www.ups.com/track?tracknum=A%26b%3D1');
});

it('builds no URL for an unknown carrier', () => {
  expect(buildTrackingUrl('Local courier', '12345')).toBeNull();
});

it('lists the current carrier even when it is unknown', () => {
  expect(listCarrierNames('Local courier')).toContain('Local courier');
});

it('abbreviates a tracking number to its last four characters', () => {
  expect(abbreviateTracking('UPS', '1Z999AA10123456784')).toBe('UPS · …6784');
});
