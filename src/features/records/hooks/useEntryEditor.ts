import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import type { RecordEntry, UpdateFields } from '@/shared/domain/entities';
import { useServices } from '@/shared/ports';
import { useActiveHome, useCommit, useHomeReader, useRowSyncState } from '@/shared/sync';

import { buildEntryDeletion, buildReceiptRemoval } from '../application/buildEntryChanges';
import { getEntryTitle } from '../domain/entries';
import { useCanStoreRecords } from './useCommitEntries';

export interface EntryEditor {
  entry: RecordEntry;
  isReadOnly: boolean;
  isDeviceOnly: boolean;
  /** The entry is on the server, and the plan has lapsed. */
  isLockedByPlan: boolean;
  canDelete: boolean;
  updateEntry: (fields: UpdateFields<'recordEntry'>) => Promise<boolean>;
  removeReceipt: () => Promise<boolean>;
  /** Leaves the screen once the deletion is stored. */
  deleteEntry: () => Promise<void>;
}

export function useEntryEditor(entry: RecordEntry): EntryEditor {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const reader = useHomeReader();
  const commit = useCommit();
  const canEdit = useActiveHome()?.capabilities.canEdit ?? false;
  const isDeviceOnly = useRowSyncState(entry.id) === 'deviceOnly';
  const isLockedByPlan = !useCanStoreRecords() && !isDeviceOnly;
  const name = getEntryTitle(entry);

  const confirmDeletion = (): Promise<boolean> =>
    dialogs.confirm({
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });

  // Without the plan the server accepts a deletion but refuses its Undo, so it is confirmed instead.
  const deleteEntry = async (): Promise<void> => {
    if (isLockedByPlan && !(await confirmDeletion())) return;
    const undoMessage = isLockedByPlan ? undefined : t('detail.deleted', { name });
    if (await commit(buildEntryDeletion(reader, entry), { undoMessage })) navigation.goBack();
  };

  return {
    entry,
    isReadOnly: !canEdit || isLockedByPlan,
    isDeviceOnly,
    isLockedByPlan,
    canDelete: canEdit,
    updateEntry: fields => commit([updateRow('recordEntry', entry.id, fields)]),
    removeReceipt: () =>
      commit(buildReceiptRemoval(reader, entry), { undoMessage: t('detail.receiptRemoved') }),
    deleteEntry,
  };
}
