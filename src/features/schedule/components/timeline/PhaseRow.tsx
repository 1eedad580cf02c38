import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Badge, Icon, Text, type IconComponent } from '@/shared/ui';

import type { DatedPhase } from '../../domain/schedule';
import { getSpan, type TimelineScale } from '../../domain/timelineScale';
import { BarCaption } from './BarCaption';
import { PhaseBar } from './PhaseBar';

const BAR_CLASSES = {
  pending: 'bg-primary-soft',
  in_progress: 'bg-primary',
  done: 'bg-chart-2',
};

/** What a feature above the schedule has to say about one phase. */
export interface PhaseAnnotation {
  readonly note?: string;
  /** Marks the phase as delayed. */
  readonly warning?: { readonly icon: IconComponent; readonly message: string };
}

interface PhaseRowProps {
  phase: DatedPhase;
  baselinePhase: DatedPhase | undefined;
  scale: TimelineScale;
  annotation: PhaseAnnotation | undefined;
  isSelected: boolean;
  onPress: (() => void) | undefined;
}

export function PhaseRow({
  phase,
  baselinePhase: baseline = phase,
  scale,
  annotation,
  isSelected,
  onPress,
}: PhaseRowProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormatters();
  const span = getSpan(scale, phase);
  const baselineSpan = getSpan(scale, baseline);
  const isMoved = baseline.startDate !== phase.startDate || baseline.endDate !== phase.endDate;
  const dates = format.dateRange(phase.startDate, phase.endDate);
  const { note, warning } = annotation ?? {};
  const label = [phase.name, dates, t(`status.${phase.status}`), warning?.message, note]
    .filter(Boolean)
    .join(', ');
  const statusBarClass =
    isSelected && phase.status === 'pending' ? 'bg-primary' : BAR_CLASSES[phase.status];
  // Text is opaque so that the today line does not strike through it.
  const backgroundClass = isSelected ? 'bg-muted' : 'bg-card';
  const rowClasses = clsx('gap-0.5 px-4 py-2.5', isSelected && 'bg-muted');

  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={clsx('max-w-full flex-row items-center gap-1.5', backgroundClass)}>
          {phase.status === 'done' && <Icon icon={CircleCheck} color="success" size={16} />}
          {phase.status === 'in_progress' && <Icon icon={CirclePlay} color="primary" size={16} />}
          <Text variant="bodyStrong" numberOfLines={2} className="shrink">
            {phase.name}
          </Text>
          {warning && <Icon icon={warning.icon} color="warning" size={16} />}
          <RowSyncMarker rowId={phase.id} />
        </View>
        <Text variant="secondary" color={isMoved ? 'info' : undefined} className={backgroundClass}>
          {dates}
        </Text>
      </View>
      {warning && (
        <Text variant="label" color="warning" className={clsx('self-start', backgroundClass)}>
          {warning.message}
        </Text>
      )}
      <View className="min-h-6 justify-center">
        {isMoved && (
          <PhaseBar span={baselineSpan} className="border border-dashed border-muted-foreground" />
        )}
        <PhaseBar span={span} className={warning ? 'bg-highlight' : statusBarClass} />
        {isSelected && (
          <BarCaption span={span} hasHandle>
            <Badge tone="info" label={t('common:dayCount', { count: phase.durationDays })} />
          </BarCaption>
        )}
        {!isSelected && note !== undefined && (
          <BarCaption
            span={{
              start: Math.min(span.start, baselineSpan.start),
              end: Math.max(span.end, baselineSpan.end),
            }}
            hasHandle={false}
          >
            <Text variant="label" className={backgroundClass}>
              {note}
            </Text>
          </BarCaption>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      className={clsx(rowClasses, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} className={rowClasses}>
      {content}
    </View>
  );
}
