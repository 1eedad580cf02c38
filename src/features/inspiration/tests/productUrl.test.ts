/* eslint-disable no-script-url -- These URLs are the input under test. */
import { getSiteName, MAX_URL_LENGTH, parseProductUrl } from '../domain/productUrl';

test.each([
  [' https://example.com/lamp?size=2 ', 'https://example.com/lamp?size=2'],
  ['example.com/lamp', 'https://example.com/lamp'],
  ['Look at this lamp: HTTP://example.com/lamp from Example', 'HTTP://example.com/lamp'],
])('%j is read as %s', (text, expectedUrl) => {
  expect(parseProductUrl(text)).toBe(expectedUrl);
});

test.each([
  '',
  'brass lamp',
  'https://',
  'javascript:alert(1)',
  "JavaScript:open('https://example.com')",
  'data:text/html,<p>',
  'file:///photo.jpg',
])('%j is not a web address', text => {
  expect(parseProductUrl(text)).toBeNull();
});

test('a URL that the server would refuse for its length is not accepted', () => {
  expect(parseProductUrl(`https://example.com/${'a'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
});

test.each([
  ['https://www.Example.com/lamp', 'example.com'],
  ['https://shop.example@other.example:8443/', 'other.example'],
])('the site of %s is %s', (url, expectedName) => {
  expect(getSiteName(url)).toBe(expectedName);
});
