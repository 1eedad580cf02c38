import { StackActions, useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import type { Note } from '@/shared/domain/entities';
import { useCommit, useRow, useRowsBy } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

interface ConflictBannerProps {
  note: Note;
  isEditable: boolean;
}

/** Links a conflict copy and its original. Renders nothing for a note that is neither. */
export function ConflictBanner({ note, isEditable }: ConflictBannerProps): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const commit = useCommit();
  const original = useRow('note', note.conflictOfNoteId);
  const [copy] = useRowsBy('note', 'conflictOfNoteId', note.id);

  const openNote = ({ id, projectId }: Note): void =>
    navigation.dispatch(StackActions.replace('NoteEditor', { projectId, noteId: id }));
  const keepNote = (): Promise<boolean> =>
    commit([updateRow('note', note.id, { conflictOfNoteId: null })], {
      undoMessage: t('conflict.kept'),
    });

  if (original) {
    return (
      <Banner
        tone="warning"
        icon={Files}
        title={t('conflict.copyTitle')}
        message={t('conflict.copyMessage')}
      >
        <Button
          isCompact
          variant="secondary"
          label={t('conflict.openOriginal')}
          onPress={() => openNote(original)}
        />
        {isEditable && (
          <Button isCompact variant="secondary" label={t('conflict.keep')} onPress={keepNote} />
        )}
      </Banner>
    );
  }
  if (!copy) return null;
  return (
    <Banner
      tone="warning"
      icon={Files}
      title={t('conflict.originalTitle')}
      message={t('conflict.originalMessage')}
      onPress={() => openNote(copy)}
    />
  );
}
