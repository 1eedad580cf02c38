import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ProgressBar, Text } from '@/shared/ui';

import type { TodoProgress } from '../domain/todoTree';

interface TodoProgressHeaderProps {
  progress: TodoProgress;
  overdueCount: number;
}

export function TodoProgressHeader({
  progress: { doneCount, totalCount },
  overdueCount,
}: TodoProgressHeaderProps): ReactNode {
  const { t } = useTranslation('todos');
  const isComplete = doneCount === totalCount;
  return (
    <View className="gap-2 px-gutter pb-1 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">
          {isComplete ? t('progress.allDone') : t('progress.count', { doneCount, totalCount })}
        </Text>
        {overdueCount > 0 && (
          <Badge tone="destructive" label={t('progress.overdue', { count: overdueCount })} />
        )}
      </View>
      <ProgressBar
        label={t('progress.label')}
        value={doneCount / totalCount}
        color={isComplete ? 'success' : 'primary'}
      />
    </View>
  );
}
