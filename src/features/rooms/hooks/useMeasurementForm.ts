import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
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
  form: UseFormReturn<MeasurementEntries>;
  /** How many checklist quantities saving would rewrite. */
  affectedItemCount: number;
  saveRoom: (entries: MeasurementEntries) => Promise<boolean>;
}

/** Edits `room`, or creates one when it is undefined. */
export function useMeasurementForm(
  room: Room | undefined,
  onCreated?: (roomId: string) => void,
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
  const form = useForm({
    defaultValues: initialEntries,
    resolver: zodResolver(schema),
  });

  const edits = useWatch({
    control: form.control,
    compute: (entries: MeasurementEntries) => getEditedDimensions(initialEntries, entries, units),
  });
  const linkedItems = items.filter(item => item.roomId === room?.id);
  const itemChanges = room ? buildRecalculation({ ...room, ...edits }, linkedItems, units) : [];

  const saveRoom = async ({ name }: MeasurementEntries): Promise<boolean> => {
    if (room) {
      const undoMessage = t('form.saved', { count: itemChanges.length });
      return commit([updateRow('room', room.id, edits), ...itemChanges], { undoMessage });
    }
    const roomId = createId();
    const isStored = await commit(buildRoomCreation(roomId, name, edits));
    if (isStored) {
      onCreated?.(roomId);
    }
    return isStored;
  };

  return { form, affectedItemCount: form.formState.isDirty ? itemChanges.length : 0, saveRoom };
}
