import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import type { Note } from '@/shared/domain/entities';
import { useRow } from '@/shared/sync';
import { Badge, Card, RowBody, Text } from '@/shared/ui';

import { summarizeNote } from '../application/summarizeNote';
import { useEditedLabel } from '../hooks/useEditedLabel';

export function NoteCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useNavigation();
  const getEditedLabel = useEditedLabel();
  const isConflictCopy = useRow('note', note.conflictOfNoteId) !== undefined;
  const { title, excerpt } = useMemo(() => summarizeNote(note.body), [note.body]);

  return (
    <Card className="mx-gutter mt-3">
      <RowBody
        className="gap-1 p-4"
        onPress={() =>
          navigation.navigate('NoteEditor', { projectId: note.projectId, noteId: note.id })
        }
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {title || t('untitled')}
        </Text>
        {excerpt !== '' && (
          <Text color="muted-foreground" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-2 pt-1">
          {isConflictCopy && <Badge tone="warning" icon={Files} label={t('conflict.badge')} />}
          <Text variant="label">{getEditedLabel(note)}</Text>
          <RowSyncMarker rowId={note.id} />
        </View>
      </RowBody>
    </Card>
  );
}
