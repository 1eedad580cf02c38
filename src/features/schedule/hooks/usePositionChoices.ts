import { useTranslation } from 'react-i18next';

import type { Choice } from '@/shared/ui';

import type { DatedPhase } from '../domain/schedule';

/** Returns one choice for each index at which a phase can be inserted among `otherPhases`. */
export function usePositionChoices(otherPhases: readonly DatedPhase[]): Choice<number>[] {
  const { t } = useTranslation('schedule');
  return [
    { value: 0, label: t('position.first') },
    ...otherPhases.map(({ name }, index) => ({
      value: index + 1,
      label: t('position.after', { name }),
    })),
  ];
}
