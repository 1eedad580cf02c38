import palette from '../theme/palette.json';

const TEXT_ON_SURFACE = [
  ...['foreground', 'muted-foreground', 'primary', 'destructive'].flatMap(text =>
    ['background', 'card', 'muted'].map(surface => [text, surface]),
  ),
  ...['info', 'success', 'warning', 'destructive', 'accent'].map(tone => [tone, `${tone}-fill`]),
  ['primary-foreground', 'primary'],
  ['foreground', 'raised'],
];

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palette))('%s palette', (_name, colors) => {
  it.each(TEXT_ON_SURFACE)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
