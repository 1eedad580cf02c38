interface FileLocation {
  directory: FileSystemDirectoryHandle;
  name: string;
}

/** Resolves `path` in the browser's origin-private file system, creating its parents. */
async function resolvePath(path: string): Promise<FileLocation> {
  const segments = path.split('/');
  const name = segments.pop() ?? '';
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment, { create: true });
  }
  return { directory, name };
}

export async function readFile(path: string): Promise<File> {
  const { directory, name } = await resolvePath(path);
  return (await directory.getFileHandle(name)).getFile();
}

export async function writeFile(
  path: string,
  content: Blob | Uint8Array | string,
  { shouldAppend = false } = {},
): Promise<void> {
  const { directory, name } = await resolvePath(path);
  const handle = await directory.getFileHandle(name, { create: true });
  const position = shouldAppend ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData: shouldAppend });
  const data = content instanceof Uint8Array ? new Uint8Array(content) : content;
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

/** Resolves to whether `operation` found its file. */
async function ignoreMissingFile(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return false;
    }
    throw error;
  }
}

export function hasFile(path: string): Promise<boolean> {
  return ignoreMissingFile(readFile(path));
}

export async function removePath(path: string): Promise<void> {
  const { directory, name } = await resolvePath(path);
  await ignoreMissingFile(directory.removeEntry(name, { recursive: true }));
}
