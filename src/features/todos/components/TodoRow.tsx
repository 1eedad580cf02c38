import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowSyncMarker } from '@/features/sync-status';
import type { Task } from '@/shared/domain/entities';
import { Checkbox, RowBody, Text } from '@/shared/ui';

import type { TodoCompletion } from '../hooks/useTodoCompletion';

interface TodoRowProps {
  task: Task;
  completion: TodoCompletion;
  isSubtask?: boolean;
  onPress?: () => void;
  trailingControl?: ReactNode;
  /** `TodoDetail`s, shown under the title. */
  children: ReactNode;
}

export function TodoRow({
  task,
  completion,
  isSubtask = false,
  onPress,
  trailingControl,
  children,
}: TodoRowProps): ReactNode {
  const canComplete = completion.canComplete(task);
  return (
    <View
      className={clsx(
        'flex-row items-start px-1.5',
        isSubtask ? 'ml-9' : 'border-t border-border py-1.5',
      )}
    >
      <View className={canComplete ? 'opacity-100' : 'opacity-40'}>
        <Checkbox
          label={task.title}
          isChecked={task.done}
          isDisabled={!canComplete}
          onChange={isDone => completion.setDone(task, isDone)}
        />
      </View>
      <RowBody onPress={onPress} className="min-h-11 flex-1 rounded-control px-1 pb-1.5 pt-3">
        <Text
          variant={isSubtask ? 'body' : 'bodyStrong'}
          color={task.done ? 'muted-foreground' : 'foreground'}
          className={task.done ? 'line-through' : 'no-underline'}
        >
          {task.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3 pt-0.5">
          {children}
          <RowSyncMarker rowId={task.id} />
        </View>
      </RowBody>
      {trailingControl}
    </View>
  );
}
