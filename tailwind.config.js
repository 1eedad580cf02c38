const defaultTheme = require('tailwindcss/defaultTheme');
const palette = require('./src/shared/ui/theme/palette.json');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

const toRgbChannels = hex =>
  [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');

const toVariables = colors =>
  mapEntries(colors, ([name, hex]) => [`--${name}`, toRgbChannels(hex)]);

// Only text is sized in rem, so a larger root size scales text alone, as a phone's setting does.
const toTextSize = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];
const toPixels = size => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.{ts,tsx}'],
  safelist: ['dark'],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(palette.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    spacing: {
      ...mapEntries(defaultTheme.spacing, ([name, size]) => [name, toPixels(size)]),
      gutter: '20px',
    },
    borderRadius: {
      none: '0',
      sm: '4px',
      md: '8px',
      control: '12px',
      card: '16px',
      sheet: '24px',
      full: '9999px',
    },
    fontSize: {
      figure: toTextSize(34, 40),
      title: toTextSize(26, 32),
      heading: toTextSize(18, 24),
      body: toTextSize(15, 20),
      secondary: toTextSize(13, 18),
      label: toTextSize(12, 16),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': toVariables(palette.light), '.dark:root': toVariables(palette.dark) }),
  ],
};
