import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '@/shared/ports';
import { Card } from '@/shared/ui';

import { findPhase, type Schedule } from '../../domain/schedule';
import { createTimelineScale, getSpan, getTodayFraction } from '../../domain/timelineScale';
import type { PhaseSelection } from '../../hooks/useScheduleTab';
import { DurationHandle } from './DurationHandle';
import { PhaseRow, type PhaseAnnotation } from './PhaseRow';
import { TimelineAxis } from './TimelineAxis';
import { TRACK_INSET } from './timelineStyle';
import { TodayLine } from './TodayLine';

/** Room after the finish into which the last phase can be dragged. */
const DRAG_MARGIN_RATIO = 0.12;

export type PhaseAnnotations = ReadonlyMap<string, PhaseAnnotation>;

interface PhaseTimelineProps {
  schedule: Schedule;
  /** An earlier version of `schedule`. Each phase that differs also shows its dates from it. */
  baseline?: Schedule;
  annotations?: PhaseAnnotations;
  /** Makes phases selectable and their durations draggable. Without it the timeline is read-only. */
  selection?: PhaseSelection;
}

export function PhaseTimeline({
  schedule,
  baseline = schedule,
  annotations,
  selection,
}: PhaseTimelineProps): ReactNode {
  const today = useToday();
  const [trackWidth, setTrackWidth] = useState(0);
  const scale = createTimelineScale(schedule, baseline, selection ? DRAG_MARGIN_RATIO : 0);
  const todayFraction = getTodayFraction(scale, today);

  return (
    <Card>
      <TimelineAxis scale={scale} todayFraction={todayFraction} />
      <View onLayout={event => setTrackWidth(event.nativeEvent.layout.width - 2 * TRACK_INSET)}>
        {todayFraction !== null && <TodayLine fraction={todayFraction} />}
        {schedule.phases.map(phase => {
          const isSelected = phase.id === selection?.phase?.id;
          return (
            <View key={phase.id}>
              <PhaseRow
                phase={phase}
                baselinePhase={findPhase(baseline, phase.id)}
                scale={scale}
                annotation={annotations?.get(phase.id)}
                isSelected={isSelected}
                onPress={selection && (() => selection.selectPhase(phase.id))}
              />
              {isSelected && trackWidth > 0 && (
                <DurationHandle
                  phase={phase}
                  centerX={TRACK_INSET + getSpan(scale, phase).end * trackWidth}
                  pointsPerDay={trackWidth / scale.dayCount}
                  onPreview={selection.previewDuration}
                  onChange={selection.saveDuration}
                />
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
