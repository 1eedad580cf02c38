import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TabStrip, TextField, useBottomInset } from '..';
import { findNextInput } from '../fields/inputGroup';
import { FormScrollView } from '../layout/FormScrollView';

afterEach(() => jest.clearAllMocks());

function fireLayout(element, layout): void {
  fireEvent(element, 'layout', { nativeEvent: { layout } });
}

describe('findNextInput', () => {
  const createInput = (index: number) => ({
    index,
    compareDocumentPosition: other => (other.index > index ? 4 : 2),
  });
  const [first, second, third] = [0, 1, 2].map(createInput);

  it('follows the order on screen, not the order of mounting', () => {
    expect(findNextInput([first, third, second], first)).toBe(second);
  });

  it('finds nothing after the last input', () => {
    expect(findNextInput([first, third, second], third)).toBeUndefined();
  });
});

describe('FormScrollView, when the keyboard shrinks it', () => {
  function shrinkWithInputAt(top: number): void {
    jest.mocked(TextInput.prototype.isFocused).mockReturnValue(true);
    jest
      .mocked(TextInput.prototype.measureLayout)
      .mockImplementation((_, onSuccess) => onSuccess(0, top, 300, 20));
    render(
      <FormScrollView testID="form">
        <TextField label="Vendor" value="" onChange={jest.fn()} />
      </FormScrollView>,
    );
    fireLayout(screen.getByTestId('form'), { height: 300 });
  }

  it('scrolls a hidden focused field into view', () => {
    shrinkWithInputAt(500);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 256 });
  });

  it('does not scroll for a focused field that is still visible', () => {
    shrinkWithInputAt(100);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

it('drops the home bar’s inset while the keyboard covers it', () => {
  const insets = { top: 47, bottom: 34, left: 0, right: 0 };
  const { result } = renderHook(useBottomInset, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    ),
  });
  const closedInset = result.current;

  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 336 } }));

  expect([closedInset, result.current]).toEqual([34, 0]);
});

it('centers a selected tab that starts out of view', () => {
  const options = ['Schedule', 'Files'].map(label => ({ label, value: label }));
  render(<TabStrip label="Project" options={options} value="Files" onChange={jest.fn()} />);

  fireLayout(screen.UNSAFE_getByType(ScrollView), { width: 320 });
  fireLayout(screen.getByRole('tab', { name: 'Files' }), { x: 500, width: 80 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 380 });
});
