import type { ColorName } from '@/shared/ui';

export const CHART_COLORS = ['chart-1', 'chart-2', 'chart-3', 'chart-4', 'chart-5'] as const;

/** The color of the category at `index` in `ProjectCosts.categories`. Later ones are all gray. */
export function getChartColor(index: number): ColorName {
  return CHART_COLORS[index] ?? 'muted-foreground';
}
