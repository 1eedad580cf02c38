import { isRecordEntry } from '@/features/recalls';
import type { EntityRows } from '@/shared/domain/entities';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import { listOwnedProducts } from '../domain/ownedProducts';
import { listSuggestions } from '../domain/suggestions';
import { findCurrentNotice, listActiveWarranties, type Warranty } from '../domain/warranties';

const TODAY = '2027-01-11';

describe('listOwnedProducts', () => {
  const project = buildRow('project');
  const completedProject = { ...project, completedAt: '2027-01-01T12:00:00Z' };
  const item = buildRow('item', { projectId: project.id, status: 'installed' });
  const listEntities = (rows: EntityRows): string[] =>
    listOwnedProducts(createHomeReader(rows)).map(product =>
      isRecordEntry(product) ? 'recordEntry' : 'item',
    );

  it('omits an item that has not arrived', () => {
    expect(listEntities({ project: [project], item: [{ ...item, status: 'shipped' }] })).toEqual(
      [],
    );
  });

  it('lists the Records entry in place of its item', () => {
    const recordEntry = [buildRow('recordEntry', { sourceId: item.id })];
    expect(listEntities({ project: [project], item: [item], recordEntry })).toEqual([
      'recordEntry',
    ]);
  });

  it('omits an item whose entry was deleted from a completed project', () => {
    const recordEntry = [buildRow('recordEntry', { projectId: project.id })];
    const entities = listEntities({ project: [completedProject], item: [item], recordEntry });
    expect(entities).toEqual(['recordEntry']);
  });

  it('lists the items of a completed project whose entries are on another device', () => {
    expect(listEntities({ project: [completedProject], item: [item] })).toEqual(['item']);
  });
});

describe('listSuggestions', () => {
  it.each([
    ['Panel-ready DISHWASHER', ['dishwasherFilter']],
    ['Fridge', ['refrigeratorFilter', 'refrigeratorCoils']],
    ['Chimney hood', ['hoodFilter']],
    ['Marble vanity top', ['stoneSealing']],
    ['Quartz countertop', []],
    ['Rubber washers', []],
  ])('matches %s with %j', (name, expectedIds) => {
    const matching = listSuggestions([name], []).filter(({ productName }) => productName);
    expect(matching.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('omits a suggestion that is already a reminder', () => {
    const suggestions = listSuggestions([], [{ suggestionId: 'gutters' }]);
    expect(suggestions.map(({ id }) => id)).not.toContain('gutters');
  });
});

describe('warranties', () => {
  const listWarranties = (...endDates: (string | null)[]): Warranty[] => {
    const recordEntry = endDates.map(warrantyUntil => buildRow('recordEntry', { warrantyUntil }));
    return listActiveWarranties(listOwnedProducts(createHomeReader({ recordEntry })), TODAY);
  };

  it('are active through their last day, earliest first', () => {
    const warranties = listWarranties('2027-01-21', null, '2027-01-10', TODAY);
    expect(warranties.map(({ daysLeft }) => daysLeft)).toEqual([0, 10]);
  });

  it.each([
    ['2027-02-11', undefined],
    ['2027-02-10', '2027-01-11'],
    ['2027-01-19', '2026-12-20'],
    ['2027-01-18', '2027-01-11'],
  ])('that end on %s have the current notice dated %s', (endDate, expectedDate) => {
    expect(findCurrentNotice(listWarranties(endDate)[0]!, TODAY)?.date).toBe(expectedDate);
  });
});
