import { useEffect, useState } from 'react';

import { type ChecklistCsvResult, MAX_CSV_BYTES, parseChecklistCsv } from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { type LocalFiles, type PickedFile, useServices } from '@/shared/ports';

const FILE_ERROR_REASONS = ['fileTooLarge', 'tooManyRows', 'missingHeader'] as const;

export type CsvFileState =
  | { status: 'loading' }
  | { status: 'refused'; reason: (typeof FILE_ERROR_REASONS)[number] | 'unreadable' | 'empty' }
  | { status: 'parsed'; result: ChecklistCsvResult };

async function readCsvFile(
  localFiles: LocalFiles,
  file: PickedFile,
  currency: string,
): Promise<CsvFileState> {
  // The parser checks the size too, but only after the whole file is in memory.
  if (file.sizeBytes > MAX_CSV_BYTES) {
    return { status: 'refused', reason: 'fileTooLarge' };
  }
  const result = parseChecklistCsv(await localFiles.readPickedBytes(file), currency);
  const reason = FILE_ERROR_REASONS.find(fileReason => fileReason === result.errors[0]?.reason);
  const isEmpty = result.rows.length === 0 && result.errors.length === 0;
  return reason || isEmpty
    ? { status: 'refused', reason: reason ?? 'empty' }
    : { status: 'parsed', result };
}

export function useCsvFile(file: PickedFile): CsvFileState {
  const { localFiles } = useServices();
  const { currency } = useFormatters();
  const [loaded, setLoaded] = useState<{ file: PickedFile; state: CsvFileState } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    readCsvFile(localFiles, file, currency)
      .catch((): CsvFileState => ({ status: 'refused', reason: 'unreadable' }))
      .then(state => isCurrent && setLoaded({ file, state }));
    return () => {
      isCurrent = false;
    };
  }, [currency, file, localFiles]);

  return loaded?.file === file ? loaded.state : { status: 'loading' };
}
