import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomPickerSheet } from '@/features/rooms';
import { MAX_NOTE_LENGTH } from '@/shared/domain/limits';
import { useRow } from '@/shared/sync';
import { CardList, EditableRow, Section, TextRow, ValueRow } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

/** The entry's room, project and notes. */
export function ContextSection({ entry, isReadOnly, updateEntry }: EntryEditor): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const room = useRow('room', entry.roomId);
  const project = useRow('project', entry.projectId);
  return (
    <Section title={t('detail.details')}>
      <CardList>
        <EditableRow
          label={t('field.room')}
          valueText={room?.name ?? t('noRoom')}
          isReadOnly={isReadOnly}
          renderSheet={close => (
            <RoomPickerSheet
              selectedId={room?.id ?? null}
              onSelect={roomId => updateEntry({ roomId })}
              onClose={close}
            />
          )}
        />
        {project && (
          <ValueRow
            label={t('field.project')}
            value={project.name}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          />
        )}
        <TextRow
          label={t('field.notes')}
          value={entry.notes}
          isReadOnly={isReadOnly}
          inputProps={{ multiline: true, maxLength: MAX_NOTE_LENGTH, onSubmit: undefined }}
          onSave={notes => updateEntry({ notes })}
        />
      </CardList>
    </Section>
  );
}
