import { parseChecklistCsv } from '@/features/checklist';

import { createFakeServices } from '../../../../dev/fakeServices';
import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { exportChecklist, getExportFileName, listExportRows } from '../application/exportChecklist';
import { computeImportPreview } from '../domain/importPreview';

const PROJECT = buildRow('project', { id: 'project', name: 'Kitchen' });
const ROOMS = [buildRow('room', { id: 'room' })];
const PHASES = [
  buildRow('phase', { id: 'second', name: 'Tile', order: 1 }),
  buildRow('phase', { id: 'first', name: 'Demolition', order: 0 }),
];
const ITEMS = [
  buildRow('item', { name: 'Broom' }),
  buildRow('item', { name: '=SUM(A1)', phaseId: 'second', roomId: 'room' }),
  buildRow('item', { name: 'Dumpster', phaseId: 'first' }),
];
const READER = createHomeReader({ project: [PROJECT], room: ROOMS, phase: PHASES, item: ITEMS });

test('lists items in phase order', () => {
  expect(listExportRows(READER, PROJECT.id)).toMatchObject([
    { name: 'Dumpster', phase: 'Demolition', room: null },
    { name: '=SUM(A1)', phase: 'Tile', room: 'Kitchen' },
    { name: 'Broom', phase: null },
  ]);
});

test('shares a file whose rows all import as duplicates', async () => {
  const services = createFakeServices();
  await exportChecklist(services, {
    reader: READER,
    project: PROJECT,
    currency: 'USD',
    outputDirectory: 'export',
  });
  const bytes = await services.localFiles.readBytes(services.share.sharedFiles[0]?.path ?? '');
  const preview = computeImportPreview(parseChecklistCsv(bytes, 'USD').rows, {
    phases: PHASES,
    rooms: ROOMS,
    items: ITEMS,
  });
  expect(preview.rows.map(row => row.isDuplicate)).toEqual([true, true, true]);
});

test.each([
  ['Kitchen / pantry', 'Kitchen pantry.csv'],
  ['../..', 'checklist.csv'],
])('exports the project %j as %j', (projectName, expected) => {
  expect(getExportFileName(projectName)).toBe(expected);
});
