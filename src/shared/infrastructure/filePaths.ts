import ReactNativeBlobUtil from 'react-native-blob-util';

import { createId } from '@/shared/domain/ids';
import type { LocalFile } from '@/shared/ports';

const { fs } = ReactNativeBlobUtil;

function getOutgoingDirectory(): string {
  return `${fs.dirs.CacheDir}/outgoing`;
}

/** Returns the absolute form of `path`, which must stay inside the app's file directory. */
export function resolveLocalPath(path: string): string {
  if (path.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new RangeError('path must be relative, with no empty, "." or ".." segment');
  }
  return `${fs.dirs.DocumentDir}/local/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Pickers return percent-encoded `file://` URIs, and react-native-blob-util takes plain paths. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Replaces the characters that a path or a file URL would interpret. */
export function toSafeFileName(name: string): string {
  return name.replace(/[/\\:?#%\r\n]|^\./g, '_') || '_';
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects when the directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

// `unlink` rejects on Android when the path is missing.
export async function removePath(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

export function createTemporaryPath(): string {
  return `${fs.dirs.CacheDir}/${createId()}`;
}

/**
 * Copies `file` into the cache under its visible name, and returns the copy's path. Other apps
 * show that name and choose a viewer by its extension, and Android shares only from the cache.
 */
export async function copyForOtherApps(file: LocalFile): Promise<string> {
  const extension = /\.\w+$/.exec(file.path)?.[0] ?? '';
  const hasExtension = /\.[a-z][a-z0-9]{1,3}$/i.test(file.name);
  const name = toSafeFileName(hasExtension ? file.name : file.name + extension);
  const copyPath = `${getOutgoingDirectory()}/${createId()}/${name}`;
  await createParentDirectory(copyPath);
  await fs.cp(resolveLocalPath(file.path), copyPath);
  return copyPath;
}

/** Call at launch: another app may read its copy for a while after the share sheet has closed. */
export function removeCopiesForOtherApps(): Promise<void> {
  return removePath(getOutgoingDirectory());
}
