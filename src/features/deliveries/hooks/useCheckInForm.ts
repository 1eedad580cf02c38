import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CalendarDate } from '@/shared/domain/calendarDate';
import type { Item } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';
import { useDiscardGuard } from '@/shared/ui';

import { buildCheckIn } from '../application/buildCheckInChanges';
import type { DeliveryCounts } from '../domain/checkIn';
import { useReplacementOffer, type ReplacementOffer } from './useReplacementOffer';

interface CheckInValues {
  receivedQuantity: number | null;
  damagedQuantity: number | null;
  returnDeadline: CalendarDate | null;
  shouldReplace: boolean;
}

interface CheckInForm {
  control: Control<CheckInValues>;
  /** The typed counts. An empty field counts as its default: all received, none damaged. */
  counts: DeliveryCounts;
  replacementOffer: ReplacementOffer | null;
  isSubmitting: boolean;
  submit: () => void;
}

export function useCheckInForm(item: Item): CheckInForm {
  const { t } = useTranslation('deliveries');
  const navigation = useNavigation();
  const commit = useCommit();
  const schema = z
    .object({
      receivedQuantity: z
        .number()
        .nullable()
        .refine((quantity): boolean => quantity !== null, t('checkIn.receivedRequired')),
      damagedQuantity: z.number().nullable(),
      returnDeadline: z.string().nullable(),
      shouldReplace: z.boolean(),
    })
    .refine(values => (values.damagedQuantity ?? 0) <= (values.receivedQuantity ?? Infinity), {
      path: ['damagedQuantity'],
      error: t('checkIn.tooManyDamaged'),
    });
  const { control, formState, handleSubmit, watch } = useForm<CheckInValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      receivedQuantity: item.receivedQuantity ?? item.quantity,
      damagedQuantity: item.damagedQuantity ?? 0,
      returnDeadline: item.returnDeadline,
      shouldReplace: true,
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const counts = {
    receivedQuantity: watch('receivedQuantity') ?? item.quantity,
    damagedQuantity: watch('damagedQuantity') ?? 0,
  };
  const replacementOffer = useReplacementOffer(item, counts);

  const saveCheckIn = async ({ returnDeadline, shouldReplace }: CheckInValues): Promise<void> => {
    const replacement = shouldReplace ? replacementOffer?.buildChange() : undefined;
    const checkIn = buildCheckIn(item, { ...counts, returnDeadline });
    const wasSaved = await commit(replacement ? [checkIn, replacement] : [checkIn], {
      undoMessage: replacement
        ? t('checkIn.savedWithReplacement')
        : t('checkIn.saved', { name: item.name }),
    });
    if (wasSaved) {
      markSaved();
      navigation.goBack();
    }
  };

  return {
    control,
    counts,
    replacementOffer,
    isSubmitting: formState.isSubmitting,
    submit: handleSubmit(saveCheckIn),
  };
}
