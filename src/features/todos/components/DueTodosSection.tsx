import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isProjectOpen } from '@/features/schedule';
import { useToday } from '@/shared/ports';
import { useRows } from '@/shared/sync';
import { CardList, Section } from '@/shared/ui';

import { listDueTodos } from '../domain/dueTodos';
import { useTodoCompletion } from '../hooks/useTodoCompletion';
import { DueDateDetail, TodoDetail } from './TodoDetail';
import { TodoRow } from './TodoRow';

const MAX_ROW_COUNT = 5;

/** Shows the due to-dos of open projects. Renders nothing when there are none. */
export function DueTodosSection(): ReactNode {
  const { t } = useTranslation('todos');
  const navigation = useNavigation();
  const today = useToday();
  const openProjects = useRows('project').filter(isProjectOpen);
  const projectNames = new Map(openProjects.map(({ id, name }) => [id, name]));
  const tasks = useRows('task').filter(task => projectNames.has(task.projectId));
  const completion = useTodoCompletion(tasks);
  const dueTasks = listDueTodos(tasks, today);
  if (dueTasks.length === 0) return null;

  const caption =
    dueTasks.length > MAX_ROW_COUNT
      ? t('dashboard.caption', { shownCount: MAX_ROW_COUNT, totalCount: dueTasks.length })
      : undefined;
  return (
    <Section title={t('dashboard.title')} caption={caption}>
      <CardList>
        {dueTasks.slice(0, MAX_ROW_COUNT).map(task => (
          <TodoRow
            key={task.id}
            task={task}
            completion={completion}
            onPress={() =>
              navigation.navigate('Project', { projectId: task.projectId, tab: 'todos' })
            }
          >
            <DueDateDetail task={task} />
            <TodoDetail icon={Hammer} text={projectNames.get(task.projectId) ?? ''} />
          </TodoRow>
        ))}
      </CardList>
    </Section>
  );
}
