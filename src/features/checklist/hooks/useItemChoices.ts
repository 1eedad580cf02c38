import { useTranslation } from 'react-i18next';

import { useSortedRooms } from '@/features/rooms';
import { useSchedule } from '@/features/schedule';
import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import type { Choice } from '@/shared/ui';

import { CATEGORY_ICONS } from '../components/itemAppearance';
import { ITEM_CATEGORIES } from '../domain/itemOptions';

export function useCategoryChoices(): Choice<Item['category']>[] {
  const { t } = useTranslation('checklist');
  return ITEM_CATEGORIES.map(category => ({
    value: category,
    label: t(`category.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}

export function usePhaseChoices(projectId: string): Choice<string | null>[] {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const { phases } = useSchedule(projectId);
  return [
    ...phases.map(phase => ({
      value: phase.id,
      label: phase.name,
      description: format.dateRange(phase.startDate, phase.endDate),
    })),
    { value: null, label: t('noPhase'), description: t('noPhaseDescription') },
  ];
}

export function useRoomChoices(): Choice<string | null>[] {
  const { t } = useTranslation('checklist');
  const choices = useSortedRooms().map(room => ({ value: room.id, label: room.name }));
  return [...choices, { value: null, label: t('noRoom') }];
}
