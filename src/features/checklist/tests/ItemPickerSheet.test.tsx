import { fireEvent, screen } from '@testing-library/react-native';

import { ItemPickerSheet } from '../components/ItemPickerSheet';
import { CABINETS, renderWithItems, SINK } from './renderWithItems';

const ITEMS = [CABINETS, SINK];

async function renderPicker(isMultiple = false) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithItems(
    <ItemPickerSheet title="Choose" items={ITEMS} isMultiple={isMultiple} {...handlers} />,
    ITEMS,
  );
  return handlers;
}

it('selects the item that a search leaves', async () => {
  const { onSelect } = await renderPicker();
  fireEvent.changeText(screen.getByLabelText('Search items'), 'sink');

  fireEvent.press(screen.getByRole('radio'));

  expect(onSelect).toHaveBeenCalledWith(SINK);
});

it('stays open when isMultiple is set', async () => {
  const { onClose } = await renderPicker(true);

  fireEvent.press(screen.getByRole('checkbox', { name: /^Sink/ }));

  expect(onClose).not.toHaveBeenCalled();
});
