import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderWithHome } from '../../../../dev/testing';
import { DatePrompt } from '..';

async function pressChangeDate(): Promise<void> {
  await renderWithHome(
    <DatePrompt
      title="Due date"
      value="2027-03-01"
      onChange={jest.fn()}
      onClear={jest.fn()}
      onClose={jest.fn()}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Change date' }));
}

describe('DatePrompt on iOS, for a date that can be removed', () => {
  it('shows no picker while its menu is being dismissed', async () => {
    await pressChangeDate();

    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  it('shows the picker once its menu is dismissed', async () => {
    await pressChangeDate();

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');

    expect(screen.getByTestId('date-picker')).toBeOnTheScreen();
  });
});
