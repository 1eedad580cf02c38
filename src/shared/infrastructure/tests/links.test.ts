import { Linking } from 'react-native';

import { nativeLinks } from '../links';

beforeEach(() => jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined));

test.each(['file:///etc/hosts', 'intent://scan', 'newel://settings', ' https://a.example'])(
  'openUrl does not open %j',
  async url => {
    expect(await nativeLinks.openUrl(url)).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('openUrl resolves to false when no app takes the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  expect(await nativeLinks.openUrl('https://shop.example/tile')).toBe(false);
});

test.each([
  ['+1 (555) 010-0199', 'tel:+15550100199'],
  ['555.010.0199 ext. 12', 'tel:5550100199'],
])('dialPhoneNumber dials %j as %j', async (phoneNumber, expectedUrl) => {
  await nativeLinks.dialPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
