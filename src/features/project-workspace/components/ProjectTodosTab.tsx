import type { ReactNode } from 'react';

import { useProjectMembers } from '@/features/members';
import { TodosTab } from '@/features/todos';

export function ProjectTodosTab({ projectId }: { projectId: string }): ReactNode {
  return <TodosTab projectId={projectId} assignees={useProjectMembers(projectId)} />;
}
