import type { FileDoc } from '@/shared/domain/entities';
import { isProjectEditable, useActiveHome, useSessionUser } from '@/shared/sync';

interface FilePermissions {
  canAdd: boolean;
  /** Link files to items and expenses, and share them with contractors. */
  canOrganize: boolean;
  canRename(file: FileDoc): boolean;
  canDelete(file: FileDoc): boolean;
}

export function useFilePermissions(projectId: string | null): FilePermissions {
  const home = useActiveHome();
  const userId = useSessionUser().id;
  const canEdit = home?.capabilities.canEdit ?? false;
  const canContribute = home?.capabilities.canContribute ?? false;
  const canOrganize = projectId === null ? canEdit : isProjectEditable(home, projectId);
  const isOwnContribution = (file: FileDoc): boolean => canContribute && file.uploaderId === userId;
  return {
    canAdd: canOrganize || canContribute,
    canOrganize,
    canRename: file => canOrganize || isOwnContribution(file),
    canDelete: file => canEdit || isOwnContribution(file),
  };
}
