import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '@/shared/domain/entities';
import { IconButton } from '@/shared/ui';

import { computeTodoProgress, type Todo } from '../domain/todoTree';
import type { TodoCompletion } from '../hooks/useTodoCompletion';
import { DueDateDetail, TodoDetail } from './TodoDetail';
import { TodoRow } from './TodoRow';

interface TodoWithSubtasksProps {
  todo: Todo;
  completion: TodoCompletion;
  isEditable: boolean;
  getAssigneeName: (userId: string) => string;
  onEdit: (task: Task) => void;
  onAddSubtask: (parentId: string) => void;
}

export function TodoWithSubtasks({
  todo,
  completion,
  isEditable,
  getAssigneeName,
  onEdit,
  onAddSubtask,
}: TodoWithSubtasksProps): ReactNode {
  const { t } = useTranslation('todos');
  const { doneCount, totalCount } = computeTodoProgress(todo.subtasks);

  const addSubtaskButton = isEditable && !todo.task.done && (
    <IconButton
      icon={ListPlus}
      label={t('addSubtaskTo', { title: todo.task.title })}
      onPress={() => onAddSubtask(todo.task.id)}
    />
  );

  return (
    <View className={totalCount > 0 ? 'pb-2' : 'pb-0'}>
      {[todo.task, ...todo.subtasks].map(task => {
        const isRoot = task === todo.task;
        return (
          <TodoRow
            key={task.id}
            task={task}
            completion={completion}
            isSubtask={!isRoot}
            onPress={isEditable ? () => onEdit(task) : undefined}
            trailingControl={isRoot && addSubtaskButton}
          >
            <DueDateDetail task={task} />
            {isRoot && totalCount > 0 && (
              <TodoDetail icon={ListChecks} text={t('subtaskCount', { doneCount, totalCount })} />
            )}
            {task.assigneeId !== null && (
              <TodoDetail icon={User} text={getAssigneeName(task.assigneeId)} color="accent" />
            )}
          </TodoRow>
        );
      })}
    </View>
  );
}
