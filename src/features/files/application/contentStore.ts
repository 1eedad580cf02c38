import type { ApiClient } from '@/shared/api';
import type { KeyValueStore, LocalFile, LocalFiles, PickedFile } from '@/shared/ports';
import { getUserDirectory } from '@/shared/sync';

import {
  getExternalFileName,
  getMimeExtension,
  type ContentRow,
  type ContentVariant,
} from '../domain/fileContent';

/** One key for each row with content on this device. Its value is the row's home id. */
const INDEX_KEY_PREFIX = 'localContent.v1:';

type ContentIdentity = Pick<ContentRow, 'id' | 'homeId' | 'mime'>;

export class ContentNotUploadedError extends Error {
  override readonly name = 'ContentNotUploadedError';

  constructor(rowId: string) {
    super(`Row ${rowId} has no storageKey and no content on this device`);
  }
}

/** One user's file and photo bytes on this device: what they added, and what was downloaded. */
export class ContentStore {
  constructor(
    private readonly userId: string,
    private readonly localFiles: LocalFiles,
    private readonly index: KeyValueStore,
    private readonly api: ApiClient,
  ) {}

  /** Copies `source` into the app's own storage, and resolves to its path. */
  async importFile(row: ContentIdentity, source: PickedFile): Promise<string> {
    const path = this.getPath(row, 'original');
    await this.index.setItem(INDEX_KEY_PREFIX + row.id, row.homeId);
    await this.localFiles.importFile(source, path);
    return path;
  }

  /** Resolves to null when this device does not have the original. */
  async findOriginal(row: ContentRow): Promise<LocalFile | null> {
    const file = this.describeOriginal(row);
    return (await this.localFiles.exists(file.path)) ? file : null;
  }

  /** Downloads the original unless this device has it. */
  async loadOriginal(row: ContentRow): Promise<LocalFile> {
    await this.loadVariant(row, 'original');
    return this.describeOriginal(row);
  }

  /** An original on this device also serves as the thumbnail. */
  async loadDisplayUri(row: ContentRow, variant: ContentVariant): Promise<string> {
    const path = (await this.findOriginal(row))?.path ?? (await this.loadVariant(row, variant));
    return this.localFiles.getDisplayUri(path);
  }

  async removeObsoleteContent(isObsolete: (homeId: string, id: string) => boolean): Promise<void> {
    const keys = (await this.index.getAllKeys()).filter(key => key.startsWith(INDEX_KEY_PREFIX));
    for (const key of keys) {
      const rowId = key.slice(INDEX_KEY_PREFIX.length);
      const homeId = await this.index.getItem(key);
      if (homeId !== null && isObsolete(homeId, rowId)) {
        await this.localFiles.remove(this.getDirectory(rowId));
        await this.index.removeItem(key);
      }
    }
  }

  private async loadVariant(row: ContentRow, variant: ContentVariant): Promise<string> {
    const path = this.getPath(row, variant);
    if (await this.localFiles.exists(path)) return path;
    if (row.storageKey === null) throw new ContentNotUploadedError(row.id);

    const { url } = await this.api.get('/files/{key}', {
      path: { key: row.storageKey },
      query: { variant },
    });
    await this.index.setItem(INDEX_KEY_PREFIX + row.id, row.homeId);
    await this.localFiles.download(url, path);
    return path;
  }

  private describeOriginal(row: ContentRow): LocalFile {
    return { path: this.getPath(row, 'original'), name: getExternalFileName(row), mime: row.mime };
  }

  private getDirectory(rowId: string): string {
    return `${getUserDirectory(this.userId)}/files/${rowId}`;
  }

  private getPath({ id, mime }: ContentIdentity, variant: ContentVariant): string {
    const extension = variant === 'thumbnail' ? 'jpg' : getMimeExtension(mime);
    return `${this.getDirectory(id)}/${variant}.${extension}`;
  }
}
