import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sumBy } from '@/shared/domain/decimal';
import type { Milliunits } from '@/shared/domain/money';
import { Text, useTextMinWidth, useThemeColors } from '@/shared/ui';

import { computeDonutArcs } from '../../domain/donut';
import type { ProjectCosts } from '../../domain/projectCosts';
import { CHART_COLORS, getChartColor } from './chartColors';

const SIZE = 120;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC_GAP = 2;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface SpendingChartProps {
  costs: ProjectCosts;
  /** The amount that the full ring stands for. */
  total: Milliunits;
}

export function SpendingChart({ costs, total }: SpendingChartProps): ReactNode {
  const { t } = useTranslation('budget');
  const colors = useThemeColors();
  const amounts = costs.categories.map(({ spent }) => spent);
  const smallAmounts = sumBy(amounts.slice(CHART_COLORS.length), amount => amount);
  const arcs = computeDonutArcs([...amounts.slice(0, CHART_COLORS.length), smallAmounts], total);
  const percent = total > 0 ? Math.max(0, Math.round((costs.spent / total) * 100)) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.chartLabel', { percent })}
      className="aspect-square items-center justify-center"
      style={useTextMinWidth(SIZE)}
    >
      <View className="absolute h-full w-full -rotate-90">
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={colors.muted} />
          {arcs.map(({ index, start, length }) => (
            <Circle
              key={index}
              {...RING}
              stroke={colors[getChartColor(index)]}
              strokeDasharray={[Math.max(1, length * CIRCUMFERENCE - ARC_GAP), CIRCUMFERENCE]}
              strokeDashoffset={-start * CIRCUMFERENCE}
            />
          ))}
        </Svg>
      </View>
      <Text variant="heading" className="font-bold">
        {t('percent', { percent })}
      </Text>
      <Text variant="label">{t('summary.spent')}</Text>
    </View>
  );
}
