import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { LocalFile, LocalFiles } from '@/shared/ports';

import {
  copyForOtherApps,
  createParentDirectory,
  createTemporaryPath,
  removePath,
  resolveLocalPath,
  toAbsolutePath,
  toFileUri,
} from './filePaths';

const { fs } = ReactNativeBlobUtil;

/** The rejection codes of Android and iOS for a type that no app can show. */
const NO_VIEWER_CODES = ['ENOAPP', 'EINVAL'];

async function readBytes(absolutePath: string): Promise<Uint8Array> {
  return Buffer.from(await fs.readFile(absolutePath, 'base64'), 'base64');
}

function toBase64(content: Uint8Array | string): string {
  return Buffer.from(content).toString('base64');
}

/** Replaces `path` only after `writeContent` has written a complete temporary file. */
async function replaceFile(
  path: string,
  writeContent: (temporaryPath: string) => Promise<unknown>,
): Promise<void> {
  const destinationPath = resolveLocalPath(path);
  const temporaryPath = createTemporaryPath();
  try {
    await writeContent(temporaryPath);
    await createParentDirectory(destinationPath);
    // `mv` rejects on iOS when the destination exists.
    await removePath(destinationPath);
    await fs.mv(temporaryPath, destinationPath);
  } finally {
    await removePath(temporaryPath);
  }
}

async function downloadTo(url: string, absolutePath: string): Promise<void> {
  // The library resolves for every status, and saves an error page like any other body.
  const response = await ReactNativeBlobUtil.config({ path: absolutePath }).fetch('GET', url);
  const { status } = response.info();
  if (status < 200 || status > 299) {
    throw new Error(`The download failed with HTTP status ${status}`);
  }
}

async function openDocument(file: LocalFile): Promise<boolean> {
  const copyPath = await copyForOtherApps(file);
  try {
    await (Platform.OS === 'ios'
      ? ReactNativeBlobUtil.ios.openDocument(copyPath)
      : ReactNativeBlobUtil.android.actionViewIntent(copyPath, file.mime));
    return true;
  } catch (error) {
    if (NO_VIEWER_CODES.includes((error as { code: string }).code)) {
      return false;
    }
    throw error;
  }
}

export const nativeLocalFiles: LocalFiles = {
  importFile: (source, path) =>
    replaceFile(path, temporaryPath => fs.cp(toAbsolutePath(source.uri), temporaryPath)),
  readPickedBytes: source => readBytes(toAbsolutePath(source.uri)),
  exists: async path => fs.exists(resolveLocalPath(path)),
  readBytes: async path => readBytes(resolveLocalPath(path)),
  write: (path, content) =>
    replaceFile(path, temporaryPath => fs.writeFile(temporaryPath, toBase64(content), 'base64')),
  async append(path, content) {
    await fs.appendFile(resolveLocalPath(path), toBase64(content), 'base64');
  },
  download: (url, path) => replaceFile(path, temporaryPath => downloadTo(url, temporaryPath)),
  remove: async path => removePath(resolveLocalPath(path)),
  getDisplayUri: async path => toFileUri(resolveLocalPath(path)),
  openDocument,
  async appendToForm(form, fieldName, { path, name, mime }) {
    // React Native streams a part with a `uri` from disk.
    form.append(fieldName, { uri: toFileUri(resolveLocalPath(path)), name, type: mime });
  },
};
