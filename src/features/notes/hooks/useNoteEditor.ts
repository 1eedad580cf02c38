import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRow } from '@/shared/domain/changes';
import type { Note } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { MAX_NOTE_LENGTH } from '@/shared/domain/limits';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';
import { useCommit, useIsProjectEditable, useRow } from '@/shared/sync';
import { showToast, type MenuAction } from '@/shared/ui';

import type { NoteDraftState } from '../application/noteDraft';
import { removeUnstorableCharacters } from '../domain/noteText';
import { useNoteDraft } from './useNoteDraft';

export type NoteRouteParams = { projectId: string; noteId?: string };

export interface NoteEditorModel extends NoteDraftState {
  noteId: string;
  /** Undefined before the first save of a new note, and after a deletion. */
  note: Note | undefined;
  /** The note or its project was deleted, and there is no text to keep on screen. */
  isMissing: boolean;
  wasDeleted: boolean;
  isEditable: boolean;
  isEditing: boolean;
  menuActions: MenuAction[];
  setText: (text: string) => void;
  save: () => void;
  startEditing: () => void;
  showPreview: () => void;
}

export function useNoteEditor(params: NoteRouteParams): NoteEditorModel {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const format = useFormatters();
  const { clipboard } = useServices();
  const commit = useCommit();
  const [noteId] = useState(() => params.noteId ?? createId());
  const note = useRow('note', noteId);
  const project = useRow('project', params.projectId);
  const isEditable = useIsProjectEditable(params.projectId) && project !== undefined;
  const [isEditRequested, setIsEditRequested] = useState(params.noteId === undefined);
  const isEditing = isEditable && isEditRequested;
  const { draft, text, status } = useNoteDraft(params.projectId, noteId, isEditing);

  const setText = (value: string): void => {
    if (value.length > MAX_NOTE_LENGTH) {
      const limit = format.number(MAX_NOTE_LENGTH);
      showToast({ message: t('editor.tooLong', { limit }), isError: true });
    } else {
      draft.setText(removeUnstorableCharacters(value));
    }
  };

  const copyText = async (): Promise<void> => {
    await clipboard.setText(text);
    showToast({ message: t('editor.copied') });
  };

  const deleteNote = async (): Promise<void> => {
    // Saving first lets Undo restore the latest text, and leaves no autosave to undelete the note.
    if (!(await draft.save())) return;
    const undoMessage = t('editor.deleted');
    if (await commit([deleteRow('note', noteId)], { undoMessage })) navigation.goBack();
  };

  const menuActions: MenuAction[] = [];
  if (text !== '') menuActions.push({ label: t('editor.copy'), icon: Copy, onPress: copyText });
  if (note && isEditable) {
    const label = t('editor.delete');
    menuActions.push({ label, icon: Trash, tone: 'destructive', onPress: deleteNote });
  }

  return {
    noteId,
    note,
    text,
    status,
    isMissing: draft.isNew && text === '' && (params.noteId !== undefined || !project),
    wasDeleted: !note && !draft.isNew,
    isEditable,
    isEditing,
    menuActions,
    setText,
    save: () => draft.save(),
    startEditing: () => setIsEditRequested(true),
    showPreview: () => {
      void draft.save();
      setIsEditRequested(false);
    },
  };
}
