import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreRow } from '@/shared/domain/changes';
import { useCommit } from '@/shared/sync';
import { Banner, Button } from '@/shared/ui';

import type { NoteEditorModel } from '../hooks/useNoteEditor';
import { ConflictBanner } from './ConflictBanner';

/** Shows the most urgent of a failed save, a remote deletion and a conflict. */
export function NoteBanner({ editor }: { editor: NoteEditorModel }): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const commit = useCommit();

  if (editor.status === 'failed') {
    return (
      <Banner
        tone="destructive"
        icon={TriangleAlert}
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
      >
        <Button isCompact variant="secondary" label={t('common:tryAgain')} onPress={editor.save} />
      </Banner>
    );
  }
  if (editor.wasDeleted) {
    return (
      <Banner tone="warning" icon={Trash} title={t('remoteDeletion.title')}>
        {editor.isEditable && (
          <Button
            isCompact
            variant="secondary"
            label={t('remoteDeletion.restore')}
            onPress={() => commit([restoreRow('note', editor.noteId)])}
          />
        )}
      </Banner>
    );
  }
  // A copy's banner is too tall to share the screen with the keyboard.
  if (!editor.note || (editor.isEditing && editor.note.conflictOfNoteId)) return null;
  return <ConflictBanner note={editor.note} isEditable={editor.isEditable} />;
}
