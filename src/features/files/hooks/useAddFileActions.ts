import { useTranslation } from 'react-i18next';

import { createRow } from '@/shared/domain/changes';
import type { FileKind } from '@/shared/domain/entities';
import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useToday } from '@/shared/ports';
import { useCommit } from '@/shared/sync';
import type { MenuAction } from '@/shared/ui';

import { useSourceActions } from './useSourceActions';

export interface FileTarget {
  /** Null for a file of the home itself, such as the receipt of a Records entry. */
  projectId: string | null;
  itemId?: string | null;
  kind: FileKind;
}

/** Actions for an `ActionSheet` that each pick a file and add it to `target`. */
export function useAddFileActions(
  { projectId, itemId = null, kind }: FileTarget,
  onAdded?: (fileId: string) => void,
): MenuAction[] {
  const { t } = useTranslation('files');
  const format = useFormatters();
  const today = useToday();
  const commit = useCommit();

  return useSourceActions('any', async ({ id, name, mime, sizeBytes, createdAt }) => {
    // Cut by code point, because the server refuses half of a surrogate pair.
    const pickedName = [...(name ?? '')].slice(0, MAX_NAME_LENGTH).join('').trim();
    const fileName = pickedName || t(`photoName.${kind}`, { date: format.date(today) });
    const fields = { projectId, itemId, kind, name: fileName, mime, sizeBytes, createdAt };
    if (await commit([createRow('fileDoc', id, fields)])) onAdded?.(id);
  });
}
