import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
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
  form: UseFormReturn<NewItemValues, unknown, NewItemOutput>;
  /** The timing that the item would have with the current values. */
  timing: OrderTiming | null;
  addItem: (values: NewItemOutput) => Promise<boolean>;
}

export function useAddItemForm(projectId: string): AddItemFormModel {
  const { t } = useTranslation('checklist');
  const roomIds = useRow('project', projectId)?.roomIds ?? [];
  const onlyRoom = useRow('room', roomIds.length === 1 ? roomIds[0] : null);
  const { phases } = useSchedule(projectId);
  const getOrderTiming = useOrderTimingLookup(projectId);
  const commit = useCommit();

  const form = useForm<NewItemValues, unknown, NewItemOutput>({
    resolver: zodResolver(createNewItemSchema(t)),
    defaultValues: {
      name: '',
      category: 'other',
      quantity: 1,
      unit: DEFAULT_UNIT,
      phaseId: phases.find(phase => phase.status === 'pending')?.id ?? null,
    },
  });
  const [category, phaseId] = useWatch({ control: form.control, name: ['category', 'phaseId'] });

  const addItem = (values: NewItemOutput): Promise<boolean> =>
    commit(
      [buildItemCreation(createId(), { ...values, projectId, roomId: onlyRoom?.id ?? null })],
      {
        undoMessage: t('added', { name: values.name }),
      },
    );

  return { form, timing: getOrderTiming({ category, phaseId, status: 'to_order' }), addItem };
}
