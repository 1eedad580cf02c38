import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistCsvResult } from '@/features/checklist';
import { Button, CardSlice, Footer, SectionHeader } from '@/shared/ui';

import {
  listPreviewEntries,
  type PreviewEntry,
  type PreviewHeading,
} from '../domain/previewEntries';
import { type ImportDraft, useImportDraft } from '../hooks/useImportDraft';
import { FileSummary } from './FileSummary';
import { SelectableRow, SkippedRow, UnknownNameRow } from './PreviewRows';

interface PreviewListProps {
  projectId: string;
  fileName: string;
  result: ChecklistCsvResult;
  onChangeFile: () => void;
}

function Heading({
  heading: { section, rows },
  draft,
}: {
  heading: PreviewHeading;
  draft: ImportDraft;
}): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const title = t(`section.${section}`);
  const isAllSelected = rows.every(draft.isSelected);
  const label = t(isAllSelected ? 'selectNone' : 'selectAll');
  const action = {
    label,
    accessibilityLabel: `${label}: ${title}`,
    onPress: () => draft.setSelected(rows, !isAllSelected),
  };
  return (
    <View className="px-gutter pt-4">
      <SectionHeader title={title} action={rows.length > 1 ? action : undefined} />
    </View>
  );
}

export function PreviewList({
  projectId,
  fileName,
  result,
  onChangeFile,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const draft = useImportDraft(projectId, result.rows);
  const entries = useMemo(
    () => listPreviewEntries(draft.preview, result.errors),
    [draft.preview, result.errors],
  );
  const selectedCount = draft.selectedRows.length;

  const renderEntry = ({ item: entry }: { item: PreviewEntry }): ReactElement =>
    entry.type === 'heading' ? (
      <Heading heading={entry} draft={draft} />
    ) : (
      <CardSlice isFirst={entry.isFirst} isLast={entry.isLast}>
        {entry.type === 'error' && <SkippedRow error={entry.error} />}
        {entry.type === 'name' && (
          <UnknownNameRow kind={entry.kind} reference={entry.reference} draft={draft} />
        )}
        {entry.type === 'row' && <SelectableRow row={entry.row} draft={draft} />}
      </CardSlice>
    );

  return (
    <>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        ListHeaderComponent={
          <FileSummary
            fileName={fileName}
            result={result}
            selectedRows={draft.selectedRows}
            onChangeFile={onChangeFile}
          />
        }
        ListFooterComponent={<View className="h-6" />}
      />
      <Footer>
        <Button
          label={t('import', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          isBusy={draft.isImporting}
          onPress={draft.importRows}
        />
      </Footer>
    </>
  );
}
