import type { ApiClient } from '@/shared/api';
import type { KeyValueStore, LocalFile, PickedFile, Services } from '@/shared/ports';
import { getUserCacheDirectory, getUserDirectory } from '@/shared/sync';

import {
  getExternalFileName,
  getMimeExtension,
  type ContentRow,
  type ContentVariant,
} from '../domain/fileContent';

/** Followed by `<origin>:<homeId>:<rowId>`. The value is the copy's creation time. */
const INDEX_KEY_PREFIX = 'localContent.v1:';

type ContentIdentity = Pick<ContentRow, 'id' | 'homeId' | 'mime'>;

/** One directory with a row's content. An `import` is the picked file, before its upload. */
export interface LocalCopy {
  origin: 'import' | 'download';
  homeId: string;
  rowId: string;
}

export class ContentNotUploadedError extends Error {
  override readonly name = 'ContentNotUploadedError';

  constructor(rowId: string) {
    super(`Row ${rowId} has no storageKey and no content on this device`);
  }
}

function getIndexKey({ origin, homeId, rowId }: LocalCopy): string {
  return `${INDEX_KEY_PREFIX}${origin}:${homeId}:${rowId}`;
}

/** An uploaded row is read from the server's copy, because that has no location metadata. */
function getCurrentCopy({ id, homeId, storageKey }: ContentRow): LocalCopy {
  return { origin: storageKey === null ? 'import' : 'download', homeId, rowId: id };
}

/** One user's file and photo bytes on this device. Sign-out erases downloads and keeps imports. */
export class ContentStore {
  constructor(
    private readonly userId: string,
    private readonly services: Pick<Services, 'localFiles' | 'clock'>,
    private readonly index: KeyValueStore,
    private readonly api: ApiClient,
  ) {}

  /** Copies `source` into the app's own storage, and resolves to its path. */
  async importFile({ id, homeId, mime }: ContentIdentity, source: PickedFile): Promise<string> {
    const copy: LocalCopy = { origin: 'import', homeId, rowId: id };
    const path = this.getPath(copy, mime, 'original');
    await this.addToIndex(copy);
    await this.services.localFiles.importFile(source, path);
    return path;
  }

  /** Resolves to null when this device does not have the original. */
  async findOriginal(row: ContentRow): Promise<LocalFile | null> {
    const file = this.describeOriginal(row);
    return (await this.services.localFiles.exists(file.path)) ? file : null;
  }

  /** Downloads the original unless this device has it. */
  async loadOriginal(row: ContentRow): Promise<LocalFile> {
    await this.loadVariant(row, 'original');
    return this.describeOriginal(row);
  }

  /** An original on this device also serves as the thumbnail. */
  async loadDisplayUri(row: ContentRow, variant: ContentVariant): Promise<string> {
    const path = (await this.findOriginal(row))?.path ?? (await this.loadVariant(row, variant));
    return this.services.localFiles.getDisplayUri(path);
  }

  async listCopies(): Promise<LocalCopy[]> {
    const keys = (await this.index.getAllKeys()).filter(key => key.startsWith(INDEX_KEY_PREFIX));
    return keys.map(key => {
      const [origin, homeId = '', rowId = ''] = key.slice(INDEX_KEY_PREFIX.length).split(':');
      return { origin: origin as LocalCopy['origin'], homeId, rowId };
    });
  }

  async readAgeMs(copy: LocalCopy): Promise<number> {
    return this.services.clock.now() - Number(await this.index.getItem(getIndexKey(copy)));
  }

  async removeCopy(copy: LocalCopy): Promise<void> {
    await this.services.localFiles.remove(this.getDirectory(copy));
    await this.index.removeItem(getIndexKey(copy));
  }

  private async loadVariant(row: ContentRow, variant: ContentVariant): Promise<string> {
    const { localFiles } = this.services;
    const copy = getCurrentCopy(row);
    const path = this.getPath(copy, row.mime, variant);
    if (await localFiles.exists(path)) return path;
    if (row.storageKey === null) throw new ContentNotUploadedError(row.id);

    const { url } = await this.api.get('/files/{key}', {
      path: { key: row.storageKey },
      query: { variant },
    });
    await localFiles.download(url, path);
    // Indexed afterwards, so that a cleanup during the download cannot leave the file unindexed.
    await this.addToIndex(copy);
    return path;
  }

  private addToIndex(copy: LocalCopy): Promise<void> {
    return this.index.setItem(getIndexKey(copy), String(this.services.clock.now()));
  }

  private describeOriginal(row: ContentRow): LocalFile {
    const path = this.getPath(getCurrentCopy(row), row.mime, 'original');
    return { path, name: getExternalFileName(row), mime: row.mime };
  }

  private getDirectory({ origin, rowId }: LocalCopy): string {
    const getRootDirectory = origin === 'import' ? getUserDirectory : getUserCacheDirectory;
    return `${getRootDirectory(this.userId)}/files/${rowId}`;
  }

  private getPath(copy: LocalCopy, mime: string, variant: ContentVariant): string {
    const extension = variant === 'thumbnail' ? 'jpg' : getMimeExtension(mime);
    return `${this.getDirectory(copy)}/${variant}.${extension}`;
  }
}
