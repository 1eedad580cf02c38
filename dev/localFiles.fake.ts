import { Buffer } from 'buffer';

import type { LocalFile, LocalFiles } from '@/shared/ports';

export interface FakeLocalFiles extends LocalFiles {
  /** Contents by relative path. */
  contents: Map<string, Uint8Array>;
  /** Contents by URI, for picked files and downloads. */
  sources: Map<string, Uint8Array>;
  openedDocuments: LocalFile[];
}

function getBytes(entries: Map<string, Uint8Array>, key: string): Uint8Array {
  const bytes = entries.get(key);
  if (bytes === undefined) {
    throw new Error(`No file exists at "${key}"`);
  }
  return bytes;
}

export function createFakeLocalFiles(): FakeLocalFiles {
  const contents = new Map<string, Uint8Array>();
  const sources = new Map<string, Uint8Array>();
  const openedDocuments: LocalFile[] = [];

  return {
    contents,
    sources,
    openedDocuments,
    async importFile(source, path) {
      contents.set(path, getBytes(sources, source.uri));
    },
    readPickedBytes: async source => getBytes(sources, source.uri),
    exists: async path => contents.has(path),
    readBytes: async path => getBytes(contents, path),
    async write(path, content) {
      contents.set(path, Buffer.from(content));
    },
    async append(path, content) {
      const existingBytes = contents.get(path) ?? new Uint8Array();
      contents.set(path, Buffer.concat([existingBytes, Buffer.from(content)]));
    },
    async download(url, path) {
      contents.set(path, getBytes(sources, url));
    },
    async remove(path) {
      [...contents.keys()]
        .filter(key => key === path || key.startsWith(`${path}/`))
        .forEach(key => contents.delete(key));
    },
    getDisplayUri: async path => `file:///${path}`,
    async openDocument(file) {
      openedDocuments.push(file);
      return contents.has(file.path);
    },
    async appendToForm(form, fieldName, file) {
      form.append(fieldName, Buffer.from(getBytes(contents, file.path)).toString('base64'));
    },
  };
}
