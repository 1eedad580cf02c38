import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoomMultiPicker } from '@/features/rooms';
import type { InspirationPin } from '@/shared/domain/entities';
import { useCommit, useRows } from '@/shared/sync';
import { FormSheet, Section, SelectField, TextField, useFormField } from '@/shared/ui';

import { buildPinEdit } from '../application/buildPinChanges';
import { ItemTagPicker } from './ItemTagPicker';

interface PinEditSheetProps {
  pin: InspirationPin;
  onClose: () => void;
}

export function PinEditSheet({ pin, onClose }: PinEditSheetProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const commit = useCommit();
  const boardOptions = useRows('board')
    .map(board => ({ value: board.id, label: board.name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const [initialPin] = useState(pin);
  const { title, boardId, roomIds, itemIds } = initialPin;
  const form = useForm({ defaultValues: { title: title ?? '', boardId, roomIds, itemIds } });
  const titleField = useFormField(form.control, 'title');
  const boardField = useFormField(form.control, 'boardId');
  const roomsField = useFormField(form.control, 'roomIds');
  const itemsField = useFormField(form.control, 'itemIds');

  return (
    <FormSheet
      title={t('edit.title')}
      form={form}
      onSave={values => commit(buildPinEdit(initialPin, values))}
      onClose={onClose}
    >
      <TextField label={t('edit.pinTitle')} {...titleField} />
      {boardOptions.length > 1 && (
        <SelectField label={t('edit.board')} options={boardOptions} {...boardField} />
      )}
      <Section title={t('edit.rooms')}>
        <RoomMultiPicker selectedIds={roomsField.value} onChange={roomsField.onChange} />
      </Section>
      <Section title={t('edit.items')}>
        <ItemTagPicker selectedIds={itemsField.value} onChange={itemsField.onChange} />
      </Section>
    </FormSheet>
  );
}
