import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateRow } from '@/shared/domain/changes';
import type { Room } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit } from '@/shared/sync';

import { buildRecalculation } from '../application/buildRecalculation';
import { buildRoomCreation } from '../application/buildRoomCreation';
import {
  createMeasurementSchema,
  getEditedDimensions,
  MAX_DIMENSION_FT,
  type MeasurementEntries,
  toEntries,
} from '../domain/measurementForm';
import { UNMEASURED_ROOM } from '../domain/roomAreas';
import { useCalculatedItems } from './useCalculatedItems';

interface MeasurementForm {
  control: Control<MeasurementEntries>;
  isDirty: boolean;
  isSubmitting: boolean;
  /** How many checklist quantities saving would rewrite. */
  affectedItemCount: number;
  submit: () => void;
}

/** Edits `room`, or creates one when it is undefined. */
export function useMeasurementForm(
  room: Room | undefined,
  onSaved: (roomId: string) => void,
): MeasurementForm {
  const { t } = useTranslation('rooms');
  const format = useFormatters();
  const commit = useCommit();
  const { items } = useCalculatedItems();
  const { units } = format;

  const [initialEntries] = useState(() =>
    toEntries(room ?? { ...UNMEASURED_ROOM, name: '' }, units),
  );
  const schema = createMeasurementSchema(units, {
    nameRequired: t('form.nameRequired'),
    lengthOutOfRange: t('form.lengthOutOfRange', { maximum: format.length(MAX_DIMENSION_FT) }),
    openingsTooLarge: t('form.openingsTooLarge'),
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialEntries,
    resolver: zodResolver(schema),
  });

  const edits = useWatch({
    control,
    compute: (entries: MeasurementEntries) => getEditedDimensions(initialEntries, entries, units),
  });
  const linkedItems = items.filter(item => item.roomId === room?.id);
  const itemChanges = room ? buildRecalculation({ ...room, ...edits }, linkedItems, units) : [];

  const saveRoom = (roomId: string, name: string): Promise<boolean> | boolean => {
    if (!room) {
      return commit(buildRoomCreation(roomId, name, edits));
    }
    if (Object.keys(edits).length === 0) {
      return true;
    }
    const undoMessage = t('form.saved', { count: itemChanges.length });
    return commit([updateRow('room', roomId, edits), ...itemChanges], { undoMessage });
  };

  return {
    control,
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    affectedItemCount: formState.isDirty ? itemChanges.length : 0,
    submit: handleSubmit(async ({ name }) => {
      const roomId = room?.id ?? createId();
      if (await saveRoom(roomId, name)) {
        onSaved(roomId);
      }
    }),
  };
}
