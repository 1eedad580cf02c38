import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

export interface Assignee {
  userId: string;
  name: string;
}

export interface AssigneeChoices {
  options: Choice<string | null>[];
  getAssigneeName: (userId: string) => string;
}

/** Offers nobody, the signed-in user and `assignees`. Any other user is shown without a name. */
export function useAssigneeChoices(assignees: readonly Assignee[]): AssigneeChoices {
  const { t } = useTranslation('todos');
  const user = useSessionUser();
  const options = [
    { value: null, label: t('assignee.nobody') },
    { value: user.id, label: t('assignee.self') },
    ...assignees
      .filter(({ userId }) => userId !== user.id)
      .map(({ userId, name }) => ({ value: userId, label: name })),
  ];
  return {
    options,
    getAssigneeName: userId =>
      options.find(option => option.value === userId)?.label ?? t('assignee.other'),
  };
}
