import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Note } from '@/shared/domain/entities';
import { useIsProjectEditable, useRowsBy } from '@/shared/sync';
import {
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  ScrollBody,
  useBottomInset,
} from '@/shared/ui';

import { NoteCard } from './NoteCard';
import { NotesIllustration } from './NotesIllustration';

function compareByLatestEdit(first: Note, second: Note): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

export function NotesTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const isEditable = useIsProjectEditable(projectId);
  const notes = useRowsBy('note', 'projectId', projectId);
  const sortedNotes = useMemo(() => [...notes].sort(compareByLatestEdit), [notes]);
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;

  const openNewNote = (): void => navigation.navigate('NoteEditor', { projectId });

  if (notes.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          illustration={<NotesIllustration />}
          title={t('empty.title')}
          message={t(isEditable ? 'empty.message' : 'empty.readOnlyMessage')}
          action={isEditable ? { label: t('empty.action'), onPress: openNewNote } : undefined}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <FlashList
        data={sortedNotes}
        keyExtractor={note => note.id}
        renderItem={({ item }) => <NoteCard note={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
      {isEditable && <FloatingButton label={t('newNote')} onPress={openNewNote} />}
    </>
  );
}
