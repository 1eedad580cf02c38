import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type OrderTiming, useOrderTimingLookup, useSchedule } from '@/features/schedule';
import { createId } from '@/shared/domain/ids';
import { useCommit, useRow } from '@/shared/sync';

import { buildItemCreation } from '../application/buildItemChanges';
import {
  createNewItemSchema,
  type NewItemOutput,
  type NewItemValues,
} from '../domain/itemFormSchemas';
import { DEFAULT_UNIT } from '../domain/quantityUnits';

export interface AddItemFormModel {
  control: Control<NewItemValues, unknown, NewItemOutput>;
  /** The timing that the item would have with the current values. */
  timing: OrderTiming | null;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

export function useAddItemForm(projectId: string, onAdded: () => void): AddItemFormModel {
  const { t } = useTranslation('checklist');
  const roomIds = useRow('project', projectId)?.roomIds ?? [];
  const onlyRoom = useRow('room', roomIds.length === 1 ? roomIds[0] : null);
  const { phases } = useSchedule(projectId);
  const getOrderTiming = useOrderTimingLookup(projectId);
  const commit = useCommit();

  const { control, formState, handleSubmit } = useForm<NewItemValues, unknown, NewItemOutput>({
    resolver: zodResolver(createNewItemSchema(t)),
    defaultValues: {
      name: '',
      category: 'other',
      quantity: 1,
      unit: DEFAULT_UNIT,
      phaseId: phases.find(phase => phase.status === 'pending')?.id ?? null,
    },
  });
  const [category, phaseId] = useWatch({ control, name: ['category', 'phaseId'] });

  const submitForm = handleSubmit(async values => {
    const fields = { ...values, projectId, roomId: onlyRoom?.id ?? null };
    const undoMessage = t('added', { name: values.name });
    if (await commit([buildItemCreation(createId(), fields)], { undoMessage })) {
      onAdded();
    }
  });

  return {
    control,
    timing: getOrderTiming({ category, phaseId, status: 'to_order' }),
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    submitForm,
  };
}
