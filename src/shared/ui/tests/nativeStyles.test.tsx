import 'react-native-css-interop/dist/runtime/components';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { processColor, StyleSheet, View } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { Button, Text } from '..';
import palette from '../theme/palette.json';
import { compileStylesheet } from './nativeStylesheet';
import { listSourceClassNames } from './sourceClassNames';

const stylesheet = compileStylesheet('android');
const classNames = listSourceClassNames();

function resolveStyle(className: string) {
  render(<View testID="subject" className={className} />);
  return StyleSheet.flatten(screen.getByTestId('subject').props.style) ?? {};
}

beforeAll(() => injectData(stylesheet));
beforeEach(() => colorScheme.set('light'));

describe('the classes that the app uses', () => {
  it('are found in the source', () => {
    expect(classNames).toEqual(expect.arrayContaining(['px-gutter', 'bg-info-fill', 'text-title']));
  });

  it('compile without a warning', () => {
    const warnings = classNames.flatMap(name => stylesheet.rules?.[name]?.warnings ?? []);

    // Autoprefixer adds a vendor-prefixed copy beside the property that the phone uses.
    expect(warnings.filter(({ property }) => !property.startsWith('-'))).toEqual([]);
  });

  it('each have a native rule', () => {
    expect(classNames.filter(name => !stylesheet.rules?.[name])).toEqual([]);
  });

  it('each resolve to a style, unless they only modify another class or state', () => {
    const standaloneNames = classNames.filter(name => !/:|^shadow-.*\//.test(name));

    expect(standaloneNames.filter(name => Object.keys(resolveStyle(name)).length === 0)).toEqual(
      [],
    );
  });
});

describe.each(['light', 'dark'] as const)('in the %s theme', theme => {
  beforeEach(() => colorScheme.set(theme));

  it('each background class has its token’s color', () => {
    const tokens = Object.entries(palette[theme]).filter(([name]) =>
      classNames.includes(`bg-${name}`),
    );

    expect(
      tokens.map(([name]) => [name, processColor(resolveStyle(`bg-${name}`).backgroundColor)]),
    ).toEqual(tokens.map(([name, hex]) => [name, processColor(hex)]));
  });

  it('a token takes an opacity', () => {
    expect(processColor(resolveStyle('bg-scrim/50').backgroundColor)).toBe(
      processColor(`${palette[theme].scrim}80`),
    );
  });
});

it('recolors mounted text when the theme changes', () => {
  render(<Text>Kitchen</Text>);

  act(() => colorScheme.set('dark'));

  const { color } = StyleSheet.flatten(screen.getByText('Kitchen').props.style);
  expect(processColor(color)).toBe(processColor(palette.dark.foreground));
});

it.each([
  ['figure', 34, 40],
  ['title', 26, 32],
  ['heading', 18, 24],
  ['body', 15, 20],
  ['secondary', 13, 18],
  ['label', 12, 16],
] as const)('sets %s text at %d points', (variant, fontSize, lineHeight) => {
  render(<Text variant={variant}>Kitchen</Text>);

  expect(screen.getByText('Kitchen')).toHaveStyle({ fontSize, lineHeight });
});

it('dims a button while it is pressed', () => {
  render(<Button label="Save" onPress={jest.fn()} />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(StyleSheet.flatten(screen.getByRole('button').props.style).opacity).toBeCloseTo(0.7);
});

it('gives a shadow an elevation, which is all that Android draws', () => {
  expect(resolveStyle('shadow-lg').elevation).toBeGreaterThan(0);
});

it('tints a shadow with a token', () => {
  const { shadowColor } = resolveStyle('shadow-lg shadow-primary/30');

  expect(processColor(shadowColor)).toBe(processColor(`${palette.light.primary}4D`));
});

it('resolves a rotation, which is built from variables', () => {
  expect(resolveStyle('-rotate-90').transform).toContainEqual({ rotate: '-90deg' });
});
