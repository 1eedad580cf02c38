import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, ScrollBody } from '@/shared/ui';

import { useAssigneeChoices, type Assignee } from '../hooks/useAssigneeChoices';
import { useTodoList } from '../hooks/useTodoList';
import { QuickAddFooter } from './QuickAddFooter';
import { TodoProgressHeader } from './TodoProgressHeader';
import { TodoSheet } from './TodoSheet';
import { TodosIllustration } from './TodosIllustration';
import { TodoWithSubtasks } from './TodoWithSubtasks';

interface TodosTabProps {
  projectId: string;
  /** The other members who can see the project. */
  assignees?: readonly Assignee[];
}

export function TodosTab({ projectId, assignees = [] }: TodosTabProps): ReactNode {
  const { t } = useTranslation('todos');
  const list = useTodoList(projectId);
  const assigneeChoices = useAssigneeChoices(assignees);

  return (
    <>
      {list.todos.length > 0 ? (
        <>
          <TodoProgressHeader progress={list.progress} overdueCount={list.overdueCount} />
          <GroupedList
            entries={list.todos}
            getKey={todo => todo.task.id}
            getGroupTitle={todo => t(todo.task.done ? 'group.done' : 'group.open')}
            renderEntry={todo => (
              <TodoWithSubtasks
                todo={todo}
                completion={list.completion}
                isEditable={list.isEditable}
                getAssigneeName={assigneeChoices.getAssigneeName}
                onEdit={list.setEditedTask}
                onAddSubtask={list.quickAdd.setParentId}
              />
            )}
          />
        </>
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<TodosIllustration />}
            title={t('empty.title')}
            message={t(list.isEditable ? 'empty.message' : 'empty.readOnlyMessage')}
          />
        </ScrollBody>
      )}
      {list.isEditable && <QuickAddFooter quickAdd={list.quickAdd} />}
      {list.editedTask && (
        <TodoSheet
          task={list.editedTask}
          assigneeChoices={assigneeChoices}
          onClose={() => list.setEditedTask(null)}
        />
      )}
    </>
  );
}
