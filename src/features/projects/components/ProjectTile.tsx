import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import { TEMPLATE_APPEARANCES } from '@/features/templates';
import type { Phase, Project } from '@/shared/domain/entities';
import { Badge, Card, IconTile, Text, useTextMinWidth } from '@/shared/ui';

import { useProjectTile } from '../hooks/useProjectTile';

const SEGMENT_CLASSES: Record<Phase['status'], string> = {
  done: 'bg-chart-2',
  in_progress: 'bg-primary',
  pending: 'bg-muted',
};

interface ProjectTileProps {
  project: Project;
  /** Replaces opening the project. */
  onPress?: () => void;
  /** Shown under the phases. The whole card is one button, so it must not contain a control. */
  children?: ReactNode;
}

/** The dashboard's card for one project. It opens the project. */
export function ProjectTile({ project, onPress, children }: ProjectTileProps): ReactNode {
  const navigation = useNavigation();
  const { badge, dateText, currentPhaseText, nextPhaseText, phases } = useProjectTile(project);
  const titleMinWidth = useTextMinWidth(128);
  return (
    <Card>
      <Pressable
        role="button"
        onPress={onPress ?? (() => navigation.navigate('Project', { projectId: project.id }))}
        className="active:opacity-70"
      >
        <View className="flex-row items-center gap-3 p-3.5">
          <IconTile {...TEMPLATE_APPEARANCES[project.templateKey]} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <View className="flex-1" style={titleMinWidth}>
              <Text variant="heading" numberOfLines={2}>
                {project.name}
              </Text>
              <Text variant="secondary">{dateText}</Text>
            </View>
            <RowSyncMarker rowId={project.id} />
            <Badge {...badge} />
          </View>
        </View>
        <View className="gap-3 border-t border-border p-3.5">
          <View className="gap-2">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="secondaryStrong" className="max-w-full">
                {currentPhaseText}
              </Text>
              <Text variant="secondary" className="max-w-full">
                {nextPhaseText}
              </Text>
            </View>
            <View aria-hidden className="flex-row gap-1">
              {phases.map(phase => (
                <View
                  key={phase.id}
                  className={clsx('h-2 flex-1 rounded-full', SEGMENT_CLASSES[phase.status])}
                />
              ))}
            </View>
          </View>
          {children}
        </View>
      </Pressable>
    </Card>
  );
}
