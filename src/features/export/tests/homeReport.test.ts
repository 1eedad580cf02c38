import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { renderHomeReport } from '../domain/report/homeReport';
import type { ReportContext } from '../domain/report/reportContext';
import { createReportContext } from './reportContext';

function renderReport(rows: EntityRows, overrides?: Partial<ReportContext>): string {
  return renderHomeReport(createHomeReader(rows), createReportContext(overrides));
}

/** A home in which every text field that the report prints is `text`. */
function buildRowsWithText(text: string): EntityRows {
  const room = buildRow('room', { name: text });
  const project = buildRow('project', { name: text, status: 'active' });
  const reminder = buildRow('reminder', { title: text });
  const product = { name: text, roomId: room.id, vendor: text, quantity: 2, unit: text };
  const identity = { brand: text, modelNumber: text, serialNumber: text };
  const paint = { paintColor: text, paintBrand: text, paintCode: text, paintSheen: text };
  return {
    room: [room],
    project: [project],
    item: [
      buildRow('item', { ...product, ...identity, projectId: project.id, status: 'installed' }),
    ],
    recordEntry: [
      buildRow('recordEntry', { kind: 'paint', ...paint, paintSurface: text, paintSwatch: text }),
      buildRow('recordEntry', { kind: 'professional', name: text, trade: text, phone: text }),
    ],
    reminder: [reminder],
    reminderCompletion: [buildRow('reminderCompletion', { reminderId: reminder.id })],
    fileDoc: [buildRow('fileDoc', { name: text, kind: 'permit' })],
  };
}

it('prints an item named <script> as text', () => {
  const project = buildRow('project');
  const item = buildRow('item', { name: '<script>', projectId: project.id, status: 'installed' });
  expect(renderReport({ project: [project], item: [item] })).toContain(
    '<strong>&lt;script&gt;</strong>',
  );
});

it('has the same tags whatever the text of its fields is', () => {
  const listTags = (text: string): unknown =>
    renderReport(buildRowsWithText(text), { homeName: text }).match(/<[^>]*>/g);
  expect(listTags('"><script>$t(title)</title>')).toEqual(listTags('plain'));
});

it('refers to no other resource', () => {
  expect(renderReport(buildRowsWithText('plain'))).not.toMatch(/src=|href=|url\(|@import/);
});

describe('prices', () => {
  const project = buildRow('project', { status: 'active' });
  const rows = {
    project: [project],
    expense: [buildRow('expense', { projectId: project.id, amount: 900_000 })],
    recordEntry: [412_000, 88_500].map(price => buildRow('recordEntry', { price })),
  };

  it('are printed with their total and the project spending', () => {
    expect(renderReport(rows).match(/\$[\d.]+/g)).toEqual(['$500.50', '$900', '$412', '$88.50']);
  });

  it('are absent from the markup when they are switched off', () => {
    expect(renderReport(rows, { hasPrices: false })).not.toMatch(/\$|412|900/);
  });
});

it.each([
  ['2027-01-11', 'Until 2027-01-11'],
  ['2027-01-10', 'Ended 2027-01-10'],
])('describes a warranty that ends on %s as "%s"', (warrantyUntil, expected) => {
  expect(renderReport({ recordEntry: [buildRow('recordEntry', { warrantyUntil })] })).toContain(
    expected,
  );
});

it('lists a product whose room was deleted under the whole home', () => {
  const report = renderReport({ recordEntry: [buildRow('recordEntry', { roomId: 'deleted' })] });
  expect(report).toMatch(/Whole home[^]*Sink/);
});

it('lists a professional of several projects once', () => {
  const fields = { kind: 'professional', name: 'Harbor Plumbing' } as const;
  const recordEntry = [buildRow('recordEntry', fields), buildRow('recordEntry', fields)];
  expect(renderReport({ recordEntry }).match(/Harbor Plumbing/g)).toHaveLength(1);
});

it('omits private notes', () => {
  const recordEntry = [buildRow('recordEntry', { notes: 'Alarm code' })];
  expect(renderReport({ recordEntry })).not.toContain('Alarm code');
});

it('has no sections for an empty home', () => {
  expect(renderReport({})).not.toContain('<section');
});
