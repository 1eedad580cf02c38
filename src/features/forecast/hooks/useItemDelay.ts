import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';

import { computeForecast } from '../domain/forecast';
import { findItemDelay, type ItemDelay } from '../domain/itemDelay';
import { summarizeSupply } from '../domain/phaseSupply';
import { useProjectForecast } from './useProjectForecast';

/** Returns null unless `item` arrives after its phase should start. */
export function useItemDelay(item: Item): { delay: ItemDelay; consequence: string } | null {
  const { t } = useTranslation('forecast');
  const format = useFormatters();
  const today = useToday();
  const projectForecast = useProjectForecast(item.projectId);
  const delay = projectForecast && findItemDelay(projectForecast.planned, item, today);
  if (!projectForecast || !delay) return null;

  const { planned, forecast } = projectForecast;
  const values = { phase: delay.phase.name, date: format.date(forecast.schedule.finishDate) };
  if (!item.isBlocking) return { delay, consequence: t('item.isNotBlocking', values) };
  if (forecast.finishShiftDays === 0) return { delay, consequence: t('item.holdsPhase', values) };

  const ownForecast = computeForecast(planned, summarizeSupply([item], today), today);
  const isDecisive =
    ownForecast.mainDelay?.kind === 'item' &&
    ownForecast.finishShiftDays === forecast.finishShiftDays;
  return {
    delay,
    consequence: t(isDecisive ? 'item.movesFinish' : 'item.movesWithOthers', values),
  };
}
