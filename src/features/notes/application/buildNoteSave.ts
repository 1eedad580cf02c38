import { createRow, updateRow, type Change } from '@/shared/domain/changes';
import type { Note } from '@/shared/domain/entities';

import { hashNoteBody } from '../domain/noteText';

/**
 * Builds the edit from `baseBody` to `body`, or the creation when `baseBody` is null. An edit clears
 * `deletedAt`, so that text typed after a remote deletion stays visible.
 */
export function buildNoteSave(
  { id, projectId, body }: Pick<Note, 'id' | 'projectId' | 'body'>,
  baseBody: string | null,
  now: number,
): Change {
  const updatedAt = new Date(now).toISOString();
  return baseBody === null
    ? createRow('note', id, { projectId, body, updatedAt })
    : updateRow('note', id, { body, updatedAt, baseHash: hashNoteBody(baseBody), deletedAt: null });
}
