import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { LocalFiles } from '@/shared/ports';

/** Bounds how long the checksum and base64 encoding block the JavaScript thread at a time. */
export const SLICE_BYTES = 256 * 1024;

/** Appends a ZIP archive to a local file as it is produced. Await each call before the next. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  private constructor(
    private readonly localFiles: LocalFiles,
    private readonly outputPath: string,
  ) {}

  static async create(localFiles: LocalFiles, outputPath: string): Promise<ZipWriter> {
    await localFiles.write(outputPath, '');
    return new ZipWriter(localFiles, outputPath);
  }

  addText(path: string, text: string): Promise<void> {
    return this.addEntry(new ZipDeflate(path), strToU8(text));
  }

  /** Stores `bytes` as they are: photos and PDFs are already compressed. */
  addBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.addEntry(new ZipPassThrough(path), bytes);
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    this.zip.add(entry);
    const sliceCount = Math.max(1, Math.ceil(bytes.length / SLICE_BYTES));
    for (let index = 0; index < sliceCount; index += 1) {
      const slice = bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES);
      entry.push(slice, index === sliceCount - 1);
      await this.flushChunks();
    }
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      await this.localFiles.append(this.outputPath, chunk);
    }
  }
}
