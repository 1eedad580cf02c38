import { existsSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { copyForOtherApps, removeCopiesForOtherApps, toFileUri } from '../filePaths';
import { nativeLocalFiles as files } from '../localFiles';
import { nativeShare } from '../share';
import blobUtil, { downloadResponse, removeMockDirectories } from './blobUtilMock';

jest.mock('react-native-blob-util', () => require('./blobUtilMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const RECEIPT = { path: 'files/receipt.pdf', name: 'Tile receipt', mime: 'application/pdf' };

async function readText(path: string): Promise<string> {
  return Buffer.from(await files.readBytes(path)).toString();
}

beforeEach(() => files.write(RECEIPT.path, 'original'));
afterEach(() => jest.restoreAllMocks());
afterAll(removeMockDirectories);

test('write replaces an existing file with UTF-8 text', async () => {
  await files.write(RECEIPT.path, 'Küche');

  expect(await readText(RECEIPT.path)).toBe('Küche');
});

test('append adds only the bytes of a partial view', async () => {
  await files.append(RECEIPT.path, Uint8Array.from([65, 66, 67]).subarray(1, 2));

  expect(await readText(RECEIPT.path)).toBe('originalB');
});

test('importFile reads a percent-encoded URI', async () => {
  const sourcePath = `${blobUtil.fs.dirs.CacheDir}/Devis été #2.pdf`;
  writeFileSync(sourcePath, 'quote');
  const source = { uri: toFileUri(sourcePath), name: 'Devis', mime: RECEIPT.mime, sizeBytes: 5 };

  await files.importFile(source, 'new/directory/quote.pdf');

  expect(await readText('new/directory/quote.pdf')).toBe('quote');
});

test('download stores a successful response', async () => {
  Object.assign(downloadResponse, { status: 200, body: 'downloaded' });

  await files.download('https://files.example/a', RECEIPT.path);

  expect(await readText(RECEIPT.path)).toBe('downloaded');
});

test('a refused download leaves the existing file unchanged', async () => {
  Object.assign(downloadResponse, { status: 403, body: 'Signature expired' });

  await expect(files.download('https://files.example/a', RECEIPT.path)).rejects.toThrow('403');

  expect(await readText(RECEIPT.path)).toBe('original');
});

test('remove deletes a directory with its contents', async () => {
  await files.remove('files');

  expect(await files.exists(RECEIPT.path)).toBe(false);
});

test('remove accepts a missing path', async () => {
  await expect(files.remove('missing.pdf')).resolves.toBeUndefined();
});

test.each(['', '/etc/hosts', '../database', 'files/../..'])('rejects the path %j', async path => {
  await expect(files.remove(path)).rejects.toThrow(RangeError);
});

test('openDocument passes a copy with the visible name and the stored extension', async () => {
  await files.openDocument(RECEIPT);

  expect(blobUtil.ios.openDocument).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/cache\/outgoing\/[^/]+\/Tile receipt\.pdf$/),
  );
});

test('openDocument resolves to false when Android has no viewer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  blobUtil.android.actionViewIntent.mockRejectedValue({ code: 'ENOAPP' });

  expect(await files.openDocument(RECEIPT)).toBe(false);
});

test('shareFile keeps a name with separators inside its cache directory', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  await nativeShare.shareFile({ ...RECEIPT, name: '../1/2 bath?.csv' });

  expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toMatch(
    /^file:.*\/cache\/outgoing\/[^/]+\/_\._1_2%20bath_\.csv$/,
  );
});

test('shareFile resolves to false when the sheet is dismissed', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: '' });

  expect(await nativeShare.shareFile(RECEIPT)).toBe(false);
});

test('removeCopiesForOtherApps deletes a shared copy', async () => {
  const copyPath = await copyForOtherApps(RECEIPT);

  await removeCopiesForOtherApps();

  expect(existsSync(copyPath)).toBe(false);
});
