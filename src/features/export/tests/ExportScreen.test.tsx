import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { createRow } from '@/shared/domain/changes';
import { createId } from '@/shared/domain/ids';

import { buildRow, renderWithHome, TEST_HOME_ID } from '../../../../dev/testing';
import type { RenderedApp } from '../../../../dev/testing/render';
import { ExportButton } from '../components/exportLinks';
import { ExportScreen } from '../screens/ExportScreen';

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function waitForSharedText({ device }: RenderedApp): Promise<string> {
  const { share, localFiles } = device.services;
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  return strFromU8(await localFiles.readBytes(share.sharedFiles[0]!.path));
}

it('leaves prices out of the report by default', async () => {
  const app = await renderWithHome(<ExportScreen />, {
    rows: { recordEntry: [buildRow('recordEntry', { price: 412_000 })] },
  });

  await pressButton('Share report');

  expect(await waitForSharedText(app)).not.toContain('$412');
});

it('puts prices in the report after they are switched on', async () => {
  const item = buildRow('item', { status: 'installed' });
  const expense = buildRow('expense', { itemId: item.id, amount: 412_000 });
  const project = buildRow('project', { id: item.projectId, status: 'planning' });
  const app = await renderWithHome(<ExportScreen />, {
    rows: { project: [project], item: [item], expense: [expense] },
  });

  fireEvent(screen.getByLabelText('Include prices'), 'valueChange', true);
  await pressButton('Share report');

  expect(await waitForSharedText(app)).toContain('$412');
});

it('exports a read-only home', async () => {
  const app = await renderWithHome(<ExportButton />, {
    capabilities: { canEdit: false },
    screens: { Export: ExportScreen },
  });

  await pressButton('Export this home');
  await pressButton('Share report');

  expect(await waitForSharedText(app)).toContain('<h1>Maple Street</h1>');
});

it('includes the device-only entries of a free plan', async () => {
  const app = await renderWithHome(<ExportScreen />, { plan: 'free' });
  const entry = createRow('recordEntry', createId(), { kind: 'purchase', name: 'Water heater' });
  await act(() => app.device.engine.commit(TEST_HOME_ID, [entry], true));

  await pressButton('Share report');

  expect(await waitForSharedText(app)).toContain('Water heater');
});

it('does not share an incomplete archive until the user accepts it', async () => {
  const { device } = await renderWithHome(<ExportScreen />, {
    rows: { fileDoc: [buildRow('fileDoc')] },
  });
  await pressButton('Create archive');
  await screen.findByText('1 file is missing from the archive');
  expect(device.services.share.sharedFiles).toEqual([]);

  await pressButton('Share anyway');

  expect(device.services.share.sharedFiles).toMatchObject([{ name: 'Maple Street archive.zip' }]);
});

it('reports an archive that could not be written', async () => {
  const { device } = await renderWithHome(<ExportScreen />);
  jest.spyOn(device.services.localFiles, 'append').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Create archive');

  expect(await screen.findByText(/^We couldn’t create the file/)).toBeOnTheScreen();
});

it('removes the archive when the screen closes', async () => {
  const app = await renderWithHome(<ExportScreen />);
  await pressButton('Create archive');
  await waitForSharedText(app);

  await act(async () => app.navigation.goBack());

  expect([...app.device.services.localFiles.contents.keys()]).toEqual([]);
});
