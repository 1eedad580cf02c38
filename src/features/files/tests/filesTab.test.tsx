import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateRow } from '@/shared/domain/changes';

import { buildRow } from '../../../../dev/testing';
import { BYTES_PER_MEGABYTE } from '../domain/fileContent';
import { addFile, chooseSource, PERMIT, project, renderFilesTab } from './support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a filter lists only the files of its kind', async () => {
  const fileDoc = [
    buildRow('fileDoc', { projectId: project.id, kind: 'receipt', name: 'Lumber' }),
    buildRow('fileDoc', { projectId: project.id, kind: 'manual', name: 'Range guide' }),
  ];
  await renderFilesTab({ rows: { fileDoc } });

  fireEvent.press(screen.getByRole('radio', { name: 'Manuals 1' }));

  expect(await screen.findByText('Range guide')).toBeOnTheScreen();
  expect(screen.queryByText('Lumber')).toBeNull();
});

test('a file that is renamed offline is marked as waiting', async () => {
  const file = buildRow('fileDoc', { projectId: project.id, mime: PERMIT.mime, storageKey: 'key' });
  const { device } = await renderFilesTab({ rows: { fileDoc: [file] } });
  act(() => device.services.connectivity.setOnline(false));

  await act(() => device.commit([updateRow('fileDoc', file.id, { name: 'Permit' })]));

  expect(screen.getByRole('img', { name: /waiting/i })).toBeOnTheScreen();
});

test('a long name is cut between two characters', async () => {
  const { device } = await renderFilesTab();

  await addFile(device, { ...PERMIT, name: `a${'🔨'.repeat(200)}` });

  expect(device.reader.listRows('fileDoc')).toMatchObject([{ name: `a${'🔨'.repeat(199)}` }]);
});

test('a file over 25 MB is refused at once, with the limit', async () => {
  const { device } = await renderFilesTab();

  await addFile(device, { ...PERMIT, content: 'x'.repeat(25 * BYTES_PER_MEGABYTE + 1) });

  expect(screen.getByText(/over the 25 MB limit/)).toBeOnTheScreen();
  expect(device.reader.listRows('fileDoc')).toEqual([]);
});

test('a denied camera offers the file picker', async () => {
  const { device } = await renderFilesTab();
  device.services.pickers.setPermissionGranted(false);
  device.services.pickers.setPickedFile(PERMIT);
  device.services.dialogs.setAnswer(true);

  await chooseSource('Take a photo');

  expect(device.reader.listRows('fileDoc')).toMatchObject([{ name: PERMIT.name }]);
});

test('a failed copy adds no file and says so', async () => {
  const { device } = await renderFilesTab();
  jest.spyOn(device.services.localFiles, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await addFile(device);

  expect(screen.getByText(/couldn’t add that file/)).toBeOnTheScreen();
  expect(device.reader.listRows('fileDoc')).toEqual([]);
});

test('a read-only project offers no way to add a file', async () => {
  await renderFilesTab({ capabilities: { readOnlyProjectIds: [project.id] } });

  expect(screen.queryByRole('button', { name: 'Add a file' })).toBeNull();
});
