import { useTranslation } from 'react-i18next';

import type { PhaseAnnotation, PhaseAnnotations, Schedule } from '@/features/schedule';
import { useToday } from '@/shared/ports';

import { getDelayIcon } from '../components/delayIcons';
import { computeForecast } from '../domain/forecast';
import { useDelayText } from './useDelayText';
import { useProjectForecast } from './useProjectForecast';

/** Returns a function that gives each delayed phase its cause, and each other pending one its readiness. */
export function usePhaseAnnotator(projectId: string): (schedule: Schedule) => PhaseAnnotations {
  const { t } = useTranslation('forecast');
  const { formatDays } = useDelayText();
  const today = useToday();
  const supply = useProjectForecast(projectId)?.supply;

  return schedule => {
    const annotations = new Map<string, PhaseAnnotation>();
    if (!supply) return annotations;
    for (const phase of schedule.phases) {
      const counts = supply.get(phase.id);
      if (counts && phase.status === 'pending') {
        const { itemCount: count, onSiteCount } = counts;
        annotations.set(phase.id, { note: t('phase.readiness', { count, onSiteCount }) });
      }
    }
    for (const delay of computeForecast(schedule, supply, today).delays) {
      const name = delay.kind === 'item' ? delay.item.name : delay.phase.name;
      const message = t(`phase.${delay.kind}`, { name, days: formatDays(delay.dayCount) });
      annotations.set(delay.phase.id, {
        ...annotations.get(delay.phase.id),
        warning: { icon: getDelayIcon(delay), message },
      });
    }
    return annotations;
  };
}
