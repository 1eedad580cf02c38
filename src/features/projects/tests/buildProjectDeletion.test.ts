import type { FileDoc } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildProjectDeletion } from '../application/buildProjectDeletion';

const PROJECT = buildRow('project');
const ENTRY = buildRow('recordEntry', { sourceId: 'item', receiptFileId: 'receipt' });

function isFileKept(fields: Partial<FileDoc>): boolean {
  const file = buildRow('fileDoc', { projectId: PROJECT.id, ...fields });
  const rows = { project: [PROJECT], recordEntry: [ENTRY], fileDoc: [file] };
  const changes = buildProjectDeletion(createHomeReader(rows), PROJECT.id);
  return createHomeReader(rows, changes).getRow('fileDoc', file.id) !== undefined;
}

it('keeps the receipt of a Records entry', () => {
  expect(isFileKept({ id: 'receipt' })).toBe(true);
});

it('keeps a file of the item that a Records entry was copied from', () => {
  expect(isFileKept({ itemId: 'item' })).toBe(true);
});

it('hides a file that no Records entry shows', () => {
  expect(isFileKept({})).toBe(false);
});
