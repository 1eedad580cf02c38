import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import { Text } from '@/shared/ui';

import { useEditedLabel } from '../hooks/useEditedLabel';
import type { NoteEditorModel } from '../hooks/useNoteEditor';

export function NoteSaveStatus({ editor }: { editor: NoteEditorModel }): ReactNode {
  const { t } = useTranslation('notes');
  const getEditedLabel = useEditedLabel();

  const getLabel = (): string => {
    if (editor.status === 'failed') return t('editor.unsaved');
    if (editor.status === 'pending') return t('editor.saving');
    if (!editor.note) return '';
    return editor.isEditing ? t('editor.saved') : getEditedLabel(editor.note);
  };

  return (
    <View className="min-h-5 flex-row items-center justify-center gap-2">
      <Text variant="label">{getLabel()}</Text>
      <RowSyncMarker rowId={editor.noteId} />
    </View>
  );
}
