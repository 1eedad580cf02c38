import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { buildEntryDeletion, buildReceiptRemoval } from '../application/buildEntryChanges';

const RECEIPT = buildRow('fileDoc', { projectId: null });
const ENTRY = buildRow('recordEntry', { receiptFileId: RECEIPT.id });

describe.each([buildReceiptRemoval, buildEntryDeletion])('%p', buildChanges => {
  function countRemainingFiles(overrides: EntityRows = {}): number {
    const rows = { recordEntry: [ENTRY], fileDoc: [RECEIPT], ...overrides };
    const changes = buildChanges(createHomeReader(rows), ENTRY);
    return createHomeReader(rows, changes).listRows('fileDoc').length;
  }

  it('deletes a receipt that no other screen shows', () => {
    expect(countRemainingFiles()).toBe(0);
  });

  it('keeps a receipt that is in a project', () => {
    expect(countRemainingFiles({ fileDoc: [{ ...RECEIPT, projectId: 'project' }] })).toBe(1);
  });

  it('keeps a receipt that another entry uses', () => {
    const otherEntry = buildRow('recordEntry', { receiptFileId: RECEIPT.id });

    expect(countRemainingFiles({ recordEntry: [ENTRY, otherEntry] })).toBe(1);
  });
});
