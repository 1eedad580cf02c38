import axios from 'axios';

import type { FileSharing, LocalFile, LocalFiles, PickedFile } from '@/shared/ports';

import { hasFile, readFile, removePath, writeFile } from './fileSystem';

async function readPickedBlob(source: PickedFile): Promise<Blob> {
  return (await fetch(source.uri)).blob();
}

async function toBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Copies the bytes, because a `File` becomes unreadable once its source is changed or removed. */
async function readBlob(path: string, mime?: string): Promise<Blob> {
  return new Blob([await (await readFile(path)).arrayBuffer()], { type: mime });
}

async function saveToDownloads(file: LocalFile): Promise<boolean> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(await readBlob(file.path, file.mime));
  anchor.download = file.name;
  anchor.click();
  return true;
}

export const browserLocalFiles: LocalFiles = {
  importFile: async (source, path) => writeFile(path, await readPickedBlob(source)),
  readPickedBytes: async source => toBytes(await readPickedBlob(source)),
  exists: hasFile,
  readBytes: async path => toBytes(await readFile(path)),
  write: writeFile,
  append: (path, content) => writeFile(path, content, { shouldAppend: true }),
  async download(url, path) {
    const response = await axios.get<Blob>(url, { responseType: 'blob' });
    await writeFile(path, response.data);
  },
  remove: removePath,
  getDisplayUri: async path => URL.createObjectURL(await readBlob(path)),
  openDocument: saveToDownloads,
  async appendToForm(form, fieldName, file) {
    form.append(fieldName, new File([await readFile(file.path)], file.name, { type: file.mime }));
  },
};

export const browserShare: FileSharing = { shareFile: saveToDownloads };
