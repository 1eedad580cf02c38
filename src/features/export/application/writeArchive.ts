import type { ContentRow } from '@/features/files';
import type { HomeReader } from '@/shared/domain/homeReader';
import type { LocalFile, LocalFiles } from '@/shared/ports';

import {
  ENTITY_NAMES,
  listArchiveFiles,
  serializeRows,
  type ArchiveFile,
} from '../domain/archiveContents';
import { createPathAllocator } from '../domain/archivePaths';
import { renderHomeReport } from '../domain/report/homeReport';
import type { ReportContext } from '../domain/report/reportContext';
import { ZipWriter } from './zipWriter';

export interface ArchiveProgress {
  processedCount: number;
  fileCount: number;
}

export interface MissingFile {
  id: string;
  name: string;
  /** `notUploaded` content exists only on the device that added it. */
  reason: 'notUploaded' | 'downloadFailed';
}

export interface ArchiveRequest {
  reader: HomeReader;
  reportContext: ReportContext;
  localFiles: LocalFiles;
  resolveFile: (row: ContentRow) => Promise<LocalFile>;
  outputPath: string;
  onProgress: (progress: ArchiveProgress) => void;
  /** Checked before each file. An aborted request leaves an incomplete archive at `outputPath`. */
  signal: AbortSignal;
}

/** Resolves to null when the content is neither on this device nor downloadable. */
async function readContent(
  { row }: ArchiveFile,
  { resolveFile, localFiles }: ArchiveRequest,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  try {
    const { name, path } = await resolveFile(row);
    return { name, bytes: await localFiles.readBytes(path) };
  } catch {
    return null;
  }
}

/** Holds one file in memory at a time. */
async function addFiles(
  writer: ZipWriter,
  files: readonly ArchiveFile[],
  request: ArchiveRequest,
): Promise<MissingFile[]> {
  const allocatePath = createPathAllocator();
  const filePaths: { id: string; path: string }[] = [];
  const missingFiles: MissingFile[] = [];
  for (const [processedCount, file] of files.entries()) {
    if (request.signal.aborted) break;
    request.onProgress({ processedCount, fileCount: files.length });
    const { id, storageKey } = file.row;
    const content = await readContent(file, request);
    if (content) {
      const path = allocatePath(file.directory, content.name);
      await writer.addBytes(path, content.bytes);
      filePaths.push({ id, path });
    } else {
      const name = file.name ?? request.reportContext.t('archive.untitledPhoto');
      missingFiles.push({ id, name, reason: storageKey ? 'downloadFailed' : 'notUploaded' });
    }
  }
  await writer.addText('data/filePaths.json', serializeRows(filePaths));
  return missingFiles;
}

/** Writes every row and file of a home as a ZIP archive, and resolves to the files it left out. */
export async function writeArchive(request: ArchiveRequest): Promise<MissingFile[]> {
  const { reader, reportContext } = request;
  const { t, format, today, homeName } = reportContext;
  // `reader` is live, so everything is read before the first `await` lets a sync change it.
  const tables = ENTITY_NAMES.map(entity => ({ entity, rows: reader.listRows(entity) }));
  const files = listArchiveFiles(reader);
  const report = renderHomeReport(reader, reportContext);

  const writer = await ZipWriter.create(request.localFiles, request.outputPath);
  await writer.addText(
    'README.txt',
    t('archive.readme', { home: homeName, date: format.fullDate(today) }),
  );
  await writer.addText('home-report.html', report);
  for (const { entity, rows } of tables) {
    await writer.addText(`data/${entity}.json`, serializeRows(rows));
  }
  const missingFiles = await addFiles(writer, files, request);
  if (missingFiles.length > 0) {
    const lines = missingFiles.map(
      ({ name, reason }) => `${name}: ${t(`archive.reason.${reason}`)}`,
    );
    await writer.addText('missing-files.txt', `${lines.join('\n')}\n`);
  }
  await writer.finish();
  return missingFiles;
}
