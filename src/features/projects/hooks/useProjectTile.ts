import { useTranslation } from 'react-i18next';

import { useIsProjectAtRisk } from '@/features/forecast';
import { type DatedPhase, useSchedule } from '@/features/schedule';
import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useActiveHome } from '@/shared/sync';
import type { BadgeProps } from '@/shared/ui';

import { PROJECT_STATUS_TONES } from '../components/projectAppearance';
import { computeProjectProgress } from '../domain/projectProgress';

export interface ProjectTileModel {
  badge: BadgeProps;
  dateText: string;
  currentPhaseText: string;
  nextPhaseText: string | null;
  phases: readonly DatedPhase[];
}

export function useProjectTile(project: Project): ProjectTileModel {
  const { t } = useTranslation('projects');
  const format = useFormatters();
  const schedule = useSchedule(project.id);
  const isContractor = useActiveHome()?.role === 'contractor';
  const isAtRisk = useIsProjectAtRisk(project.id);
  const { dayNumber, dayCount, currentPhase, nextPhase, donePhaseCount } = computeProjectProgress(
    schedule,
    useToday(),
  );
  const { phases } = schedule;
  const dates = { start: format.date(schedule.startDate), end: format.date(schedule.finishDate) };

  const getBadge = (): BadgeProps => {
    // A contractor receives no items, so their device cannot forecast the finish.
    if (isContractor && project.status === 'active') {
      return { label: t('inProgress'), tone: 'info' };
    }
    return isAtRisk && !isContractor
      ? { label: t('atRisk'), tone: 'warning' }
      : { label: t(`status.${project.status}`), tone: PROJECT_STATUS_TONES[project.status] };
  };

  const getDateText = (): string => {
    if (dayNumber < 1) {
      return t('tile.upcoming', dates);
    }
    return dayNumber > dayCount
      ? t('tile.elapsed', dates)
      : t('tile.underWay', { ...dates, dayNumber, dayCount });
  };

  const getCurrentPhaseText = (): string => {
    if (currentPhase) {
      return t('tile.now', { phase: currentPhase.name });
    }
    return donePhaseCount === 0
      ? t('tile.notStarted')
      : t('tile.phasesDone', { doneCount: donePhaseCount, count: phases.length });
  };

  return {
    badge: getBadge(),
    dateText: getDateText(),
    currentPhaseText: getCurrentPhaseText(),
    nextPhaseText: nextPhase
      ? t('tile.next', { phase: nextPhase.name, date: format.date(nextPhase.startDate) })
      : null,
    phases,
  };
}
