import { fireEvent, screen } from '@testing-library/react-native';

import { buildRow, renderWithHome } from '../../../../dev/testing';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';

const PROJECT = buildRow('project', {});
const ITEM = buildRow('item', { projectId: PROJECT.id, name: 'Range hood' });

async function renderScreen(): Promise<void> {
  await renderWithHome(<ItemDetailScreen route={{ params: { itemId: ITEM.id } }} />, {
    rows: { project: [PROJECT], item: [ITEM] },
  });
}

test('shows the name once before scrolling', async () => {
  await renderScreen();

  expect(screen.getAllByRole('heading', { name: ITEM.name })).toHaveLength(1);
});

test('repeats the name in the header after scrolling', async () => {
  await renderScreen();

  fireEvent.scroll(screen.getByText(ITEM.name), { nativeEvent: { contentOffset: { y: 300 } } });

  expect(screen.getAllByRole('heading', { name: ITEM.name })).toHaveLength(2);
});
