import { Alert } from 'react-native';

import { nativeDialogs } from '../dialogs';

const REQUEST = { title: 'Delete this home?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

const alert = jest.spyOn(Alert, 'alert');

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expectedAnswer) => {
  alert.mockImplementation((_title, _message, buttons) =>
    buttons?.find(button => button.text === label)?.onPress?.(),
  );

  expect(await nativeDialogs.confirm(REQUEST)).toBe(expectedAnswer);
});

test('Android’s back button resolves to false', async () => {
  alert.mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await nativeDialogs.confirm(REQUEST)).toBe(false);
});
