import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { SectionHeader } from '@/shared/ui';

import type { PhaseEntry } from '../../domain/checklistEntries';

export const ChecklistPhaseHeader = memo(function ChecklistPhaseHeaderContent({
  phase,
}: Pick<PhaseEntry, 'phase'>): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const caption = phase
    ? t(`phaseCaption.${phase.status}`, {
        start: format.date(phase.startDate),
        end: format.date(phase.endDate),
      })
    : t('phaseCaption.none');
  return (
    <View className="px-gutter pt-3">
      <SectionHeader title={phase?.name ?? t('noPhase')} caption={caption} />
    </View>
  );
});
