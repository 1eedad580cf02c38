import { getProductHost, normalizeProductUrl } from '../domain/productUrl';

it('adds a missing scheme', () => {
  expect(normalizeProductUrl(' example.com/sink ')).toBe('https://example.com/sink');
});

it('keeps a complete URL', () => {
  expect(normalizeProductUrl('http://example.com/?id=1')).toBe('http://example.com/?id=1');
});

it.each(['sink', 'two words.com', 'mailto:shop@example.com', 'file:///sink.html'])(
  'rejects %s',
  text => {
    expect(normalizeProductUrl(text)).toBeNull();
  },
);

it('returns the host without www', () => {
  expect(getProductHost('https://www.example.com/sink')).toBe('example.com');
});
