import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '@/shared/domain/decimal';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Text } from '@/shared/ui';

import { getStartFraction, listTickDates, type TimelineScale } from '../../domain/timelineScale';
import { toPercent } from './timelineStyle';

const MAX_TICK_COUNT = 5;

/** The fraction of the axis that a label is assumed to cover. */
const LABEL_WIDTH = 0.14;
const LABEL_GAP = 0.04;

interface TimelineAxisProps {
  scale: TimelineScale;
  todayFraction: number | null;
}

/** Hidden from screen readers, because each row states its own dates. */
export function TimelineAxis({ scale, todayFraction }: TimelineAxisProps): ReactNode {
  const { t } = useTranslation('schedule');
  const format = useFormatters();
  const todayStart =
    todayFraction === null ? null : clamp(todayFraction - LABEL_WIDTH / 2, 0, 1 - LABEL_WIDTH);
  const labels = [
    ...listTickDates(scale, MAX_TICK_COUNT)
      .map(date => ({
        start: getStartFraction(scale, date),
        text: format.date(date),
        isToday: false,
      }))
      .filter(({ start }) => start <= 1 - LABEL_WIDTH)
      .filter(
        ({ start }) =>
          todayStart === null || Math.abs(start - todayStart) > LABEL_WIDTH + LABEL_GAP,
      ),
    ...(todayStart === null
      ? []
      : [{ start: todayStart, text: t('timeline.today'), isToday: true }]),
  ].sort((first, second) => first.start - second.start);

  return (
    <View aria-hidden className="border-b border-border px-4 py-3">
      <View className="flex-row">
        <View style={{ width: toPercent(labels[0]?.start ?? 0) }} />
        {labels.map(({ start, text, isToday }, index) => (
          <Text
            key={text}
            maxFontSizeMultiplier={1.2}
            variant={isToday ? 'labelStrong' : 'label'}
            color={isToday ? 'primary' : undefined}
            style={{ width: toPercent((labels[index + 1]?.start ?? 1) - start) }}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
