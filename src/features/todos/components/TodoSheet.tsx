import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Task } from '@/shared/domain/entities';
import { useCommit, useRowsBy } from '@/shared/sync';
import { Button, DateField, FormSheet, SelectField, TextField, useFormField } from '@/shared/ui';

import {
  buildTodoDeletion,
  buildTodoEdit,
  type TodoFormValues,
} from '../application/buildTodoChanges';
import type { AssigneeChoices } from '../hooks/useAssigneeChoices';

interface TodoSheetProps {
  task: Task;
  assigneeChoices: AssigneeChoices;
  onClose: () => void;
}

export function TodoSheet({ task, assigneeChoices, onClose }: TodoSheetProps): ReactNode {
  const { t } = useTranslation(['todos', 'common']);
  const commit = useCommit();
  const subtasks = useRowsBy('task', 'parentId', task.id);
  const { title, dueDate, assigneeId } = task;
  const form = useForm<TodoFormValues>({
    resolver: zodResolver(
      z.object({
        title: z.string().trim().min(1, t('form.titleRequired')),
        dueDate: z.string().nullable(),
        assigneeId: z.string().nullable(),
      }),
    ),
    defaultValues: { title, dueDate, assigneeId },
  });
  const dueDateField = useFormField(form.control, 'dueDate');

  const { options, getAssigneeName } = assigneeChoices;
  const unlistedOptions =
    assigneeId === null || options.some(option => option.value === assigneeId)
      ? []
      : [{ value: assigneeId, label: getAssigneeName(assigneeId) }];

  const deleteTodo = async (): Promise<void> => {
    const undoMessage = t('deleted', { title });
    if (await commit(buildTodoDeletion(task, subtasks), { undoMessage })) onClose();
  };

  return (
    <FormSheet
      title={t(task.parentId === null ? 'form.todo' : 'form.subtask')}
      form={form}
      onSave={values => commit(buildTodoEdit(task, values))}
      onClose={onClose}
    >
      <TextField label={t('form.title')} {...useFormField(form.control, 'title')} />
      <DateField
        label={t('form.dueDate')}
        {...dueDateField}
        onClear={() => dueDateField.onChange(null)}
      />
      <SelectField
        label={t('form.assignee')}
        options={[...options, ...unlistedOptions]}
        {...useFormField(form.control, 'assigneeId')}
      />
      <Button
        variant="destructive"
        icon={Trash}
        label={
          subtasks.length > 0
            ? t('form.deleteWithSubtasks', { count: subtasks.length })
            : t('common:delete')
        }
        onPress={deleteTodo}
      />
    </FormSheet>
  );
}
