import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistCsvRow } from '@/features/checklist';
import { sortPhases } from '@/features/schedule';
import { useCommit, useHomeReader } from '@/shared/sync';

import { buildImportChanges, type ImportResolutions } from '../application/buildImportChanges';
import {
  computeImportPreview,
  type ImportPreview,
  type ImportTarget,
  type PreviewRow,
} from '../domain/importPreview';

export interface ImportDraft {
  target: ImportTarget;
  preview: ImportPreview;
  selectedRows: PreviewRow[];
  isSelected: (row: PreviewRow) => boolean;
  setSelected: (rows: readonly PreviewRow[], isSelected: boolean) => void;
  resolutions: ImportResolutions;
  /** An undefined `id` restores the default resolution. */
  resolveName: (kind: keyof ImportResolutions, key: string, id: string | null | undefined) => void;
  isImporting: boolean;
  importRows: () => Promise<void>;
}

export function useImportDraft(
  projectId: string,
  csvRows: readonly ChecklistCsvRow[],
): ImportDraft {
  const { t } = useTranslation('checklistTransfer');
  const navigation = useNavigation();
  const reader = useHomeReader();
  const commit = useCommit();

  // Read once, so that the rows do not turn into duplicates of themselves while they are saved.
  const [target] = useState<ImportTarget>(() => ({
    phases: sortPhases(reader.listRowsBy('phase', 'projectId', projectId)),
    rooms: reader.listRows('room'),
    items: reader.listRowsBy('item', 'projectId', projectId),
  }));
  const preview = useMemo(() => computeImportPreview(csvRows, target), [csvRows, target]);
  const [selection, setSelection] = useState<ReadonlyMap<PreviewRow, boolean>>(new Map());
  const [resolutions, setResolutions] = useState<ImportResolutions>({
    phases: new Map(),
    rooms: new Map(),
  });
  const [isImporting, setIsImporting] = useState(false);

  const isSelected = (row: PreviewRow): boolean => selection.get(row) ?? !row.isDuplicate;
  const selectedRows = preview.rows.filter(isSelected);

  return {
    target,
    preview,
    selectedRows,
    isSelected,
    setSelected: (rows, isRowSelected) =>
      setSelection(new Map([...selection, ...rows.map(row => [row, isRowSelected] as const)])),
    resolutions,
    resolveName: (kind, key, id) => {
      const ids = new Map(resolutions[kind]);
      if (id === undefined) {
        ids.delete(key);
      } else {
        ids.set(key, id);
      }
      setResolutions({ ...resolutions, [kind]: ids });
    },
    isImporting,
    importRows: async () => {
      setIsImporting(true);
      const undoMessage = t('imported', { count: selectedRows.length });
      if (await commit(buildImportChanges(projectId, selectedRows, resolutions), { undoMessage })) {
        navigation.goBack();
      } else {
        setIsImporting(false);
      }
    },
  };
}
