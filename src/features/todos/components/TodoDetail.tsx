import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { Icon, Text, type IconComponent, type TextColor } from '@/shared/ui';

import { isTodoOverdue } from '../domain/dueTodos';

interface TodoDetailProps {
  icon: IconComponent;
  text: string;
  color?: TextColor;
}

export function TodoDetail({ icon, text, color = 'muted-foreground' }: TodoDetailProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={13} />
      <Text variant="secondary" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Renders nothing for a task that is done or has no due date. */
export function DueDateDetail({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('todos');
  const format = useFormatters();
  const today = useToday();
  if (task.done || task.dueDate === null) return null;

  const day = format.relativeDay(task.dueDate);
  if (isTodoOverdue(task, today)) {
    return <TodoDetail icon={Calendar} text={t('overdue', { day })} color="destructive" />;
  }
  const color = task.dueDate === today ? 'warning' : 'muted-foreground';
  return <TodoDetail icon={Calendar} text={t('due', { day })} color={color} />;
}
