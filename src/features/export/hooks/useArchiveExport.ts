import { useEffect, useRef, useState } from 'react';

import { useLocalFileResolver } from '@/features/files';
import { createId } from '@/shared/domain/ids';
import { useServices, type LocalFile } from '@/shared/ports';
import { useHomeReader } from '@/shared/sync';

import { writeArchive, type ArchiveProgress, type MissingFile } from '../application/writeArchive';
import { useExportOutput } from './useExportOutput';
import { useReportContext } from './useReportContext';

export type ArchiveState =
  | { status: 'idle' }
  | { status: 'writing'; progress: ArchiveProgress }
  | { status: 'incomplete'; archive: LocalFile; missingFiles: MissingFile[] };

interface ArchiveExport {
  state: ArchiveState;
  /** Shares a complete archive at once. An incomplete one waits for `shareArchive`. */
  createArchive: () => Promise<void>;
  shareArchive: (archive: LocalFile) => Promise<void>;
  cancel: () => void;
}

export function useArchiveExport(): ArchiveExport {
  const { localFiles, share } = useServices();
  const reader = useHomeReader();
  const reportContext = useReportContext(true);
  const resolveFile = useLocalFileResolver();
  const { outputDirectory, reportFailure } = useExportOutput();
  const [state, setState] = useState<ArchiveState>({ status: 'idle' });
  const controller = useRef<AbortController | null>(null);
  const archiveDirectory = `${outputDirectory}/archive`;

  // An archive can be gigabytes, and the share sheet works on its own copy.
  useEffect(
    () => () => {
      controller.current?.abort();
      localFiles.remove(archiveDirectory).catch(() => undefined);
    },
    [archiveDirectory, localFiles],
  );

  const shareArchive = async (archive: LocalFile): Promise<void> => {
    await share.shareFile(archive).catch(reportFailure);
  };

  const createArchive = async (): Promise<void> => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const archive = {
      // A cancelled run may still be writing, so each run has its own file.
      path: `${archiveDirectory}/${createId()}.zip`,
      name: `${reportContext.t('archive.fileName', { home: reportContext.homeName })}.zip`,
      mime: 'application/zip',
    };
    const showProgress = (progress: ArchiveProgress): void =>
      setState({ status: 'writing', progress });

    showProgress({ processedCount: 0, fileCount: 0 });
    try {
      await localFiles.remove(archiveDirectory);
      const missingFiles = await writeArchive({
        reader,
        reportContext,
        localFiles,
        resolveFile,
        signal,
        outputPath: archive.path,
        onProgress: showProgress,
      });
      if (signal.aborted) {
        await localFiles.remove(archive.path);
      } else if (missingFiles.length > 0) {
        setState({ status: 'incomplete', archive, missingFiles });
      } else {
        setState({ status: 'idle' });
        await shareArchive(archive);
      }
    } catch (error) {
      await localFiles.remove(archive.path).catch(() => undefined);
      if (signal.aborted) return;
      setState({ status: 'idle' });
      reportFailure(error);
    }
  };

  const cancel = (): void => {
    controller.current?.abort();
    setState({ status: 'idle' });
  };

  return { state, createArchive, shareArchive, cancel };
}
