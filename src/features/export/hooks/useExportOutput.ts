import { useTranslation } from 'react-i18next';

import { useServices, type LocalFile } from '@/shared/ports';
import { getUserCacheDirectory, useSessionUser } from '@/shared/sync';
import { showToast } from '@/shared/ui';

interface ExportOutput {
  /** Erased on sign-out. */
  outputDirectory: string;
  /** `file.path` is relative to `outputDirectory`. Shows a failure in a toast, and never rejects. */
  shareText: (file: LocalFile, buildText: () => string) => Promise<void>;
  reportFailure: (error: unknown) => void;
}

export function useExportOutput(): ExportOutput {
  const { t } = useTranslation('export');
  const { localFiles, share, crashReports } = useServices();
  const outputDirectory = `${getUserCacheDirectory(useSessionUser().id)}/export`;

  const reportFailure = (error: unknown): void => {
    crashReports.recordError(error as Error);
    showToast({ message: t('failed'), isError: true });
  };

  return {
    outputDirectory,
    reportFailure,
    shareText: async (file, buildText) => {
      const path = `${outputDirectory}/${file.path}`;
      try {
        await localFiles.write(path, buildText());
        await share.shareFile({ ...file, path });
      } catch (error) {
        reportFailure(error);
      }
    },
  };
}
