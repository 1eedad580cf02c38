import { updateRow } from '@/shared/domain/changes';

import { buildRow } from '../../../../dev/testing/rows';
import { buildExpenseLink } from '../application/buildExpenseLink';
import { getExternalFileName } from '../domain/fileContent';

test.each([
  ['Permit', 'application/pdf', 'Permit.pdf'],
  ['Permit.PDF', 'application/pdf', 'Permit.PDF'],
  ['IMG_1.heic', 'image/jpeg', 'IMG_1.heic.jpg'],
  ['Quote.docx', 'application/octet-stream', 'Quote.docx'],
])('other apps see %s of type %s as %s', (name, mime, expectedName) => {
  expect(getExternalFileName(buildRow('fileDoc', { name, mime }))).toBe(expectedName);
});

test('linking a receipt to an expense unlinks it from the previous one', () => {
  const previous = buildRow('expense', { receiptFileId: 'file' });
  const next = buildRow('expense');

  expect(buildExpenseLink('file', next.id, [previous, next])).toEqual([
    updateRow('expense', previous.id, { receiptFileId: null }),
    updateRow('expense', next.id, { receiptFileId: 'file' }),
  ]);
});
