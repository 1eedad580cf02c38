import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { renderWithHome } from '../../../../dev/testing';
import { AndroidDatePicker } from '../views/AndroidDatePicker';
import { IosDatePicker } from '../views/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => {
    const { View } = require('react-native');
    return <View testID="calendar" {...props} />;
  },
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LATE_EVENING = new Date(2026, 9, 5, 23, 30);
const props = { title: 'Start date', value: '2026-10-01', onChange: jest.fn(), onClose: jest.fn() };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('a choice is reported as its local date', () => {
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(EVENT, LATE_EVENING);

    expect(props.onChange).toHaveBeenCalledWith('2026-10-05');
  });

  test('a dismissal closes the picker without a change', () => {
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onClose).toHaveBeenCalled();
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('a new render does not reopen the dialog', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

test('on iOS a choice is reported only after Done', async () => {
  await renderWithHome(<IosDatePicker {...props} />);
  fireEvent(screen.getByTestId('calendar'), 'valueChange', EVENT, LATE_EVENING);
  expect(props.onChange).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onChange).toHaveBeenCalledWith('2026-10-05');
});
