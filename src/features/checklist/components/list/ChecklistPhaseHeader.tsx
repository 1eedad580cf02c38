import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { SectionHeader } from '@/shared/ui';

import type { PhaseEntry } from '../../domain/checklistEntries';
import { usePhaseInstallation } from '../../hooks/usePhaseInstallation';

interface ChecklistPhaseHeaderProps extends Pick<PhaseEntry, 'phase'> {
  canInstallAll: boolean;
}

export const ChecklistPhaseHeader = memo(function ChecklistPhaseHeaderContent({
  phase,
  canInstallAll,
}: ChecklistPhaseHeaderProps): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const installAll = usePhaseInstallation(phase);
  const title = phase?.name ?? t('noPhase');
  const caption = phase
    ? t(`phaseCaption.${phase.status}`, {
        start: format.date(phase.startDate),
        end: format.date(phase.endDate),
      })
    : t('phaseCaption.none');
  return (
    <View className="px-gutter pt-3">
      {canInstallAll && installAll ? (
        <SectionHeader
          title={title}
          action={{
            label: t('installAll.label'),
            accessibilityLabel: t('installAll.named', { name: title }),
            onPress: installAll,
          }}
        />
      ) : (
        <SectionHeader title={title} caption={caption} />
      )}
    </View>
  );
});
