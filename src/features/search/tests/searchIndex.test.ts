import { deleteRow } from '@/shared/domain/changes';
import type { EntityRows } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { buildRow, createHomeReader } from '../../../../dev/testing/rows';
import filesStrings from '../../files/locales/en.json';
import { splitQuery } from '../domain/foldText';
import { findMatchedText } from '../domain/matchedText';
import type { SearchVocabulary } from '../domain/searchFields';
import { buildSearchIndex, searchIndex } from '../domain/searchIndex';

const vocabulary: SearchVocabulary = {
  paint: 'Paint color',
  warranty: 'Warranty',
  fileKinds: filesStrings.kind,
  getRoomName: () => 'Bathroom',
};

function findIds(reader: HomeReader, query: string): string[] {
  return searchIndex(buildSearchIndex(reader, vocabulary), splitQuery(query))
    .flatMap(group => group.entries)
    .map(entry => entry.row.id);
}

function isItemFound(name: string, query: string): boolean {
  return findIds(createHomeReader({ item: [buildRow('item', { name })] }), query).length === 1;
}

describe('matching', () => {
  it.each([
    ['Crème brûlée tile', 'CREME brulee'],
    ['Creme tile', 'crème'],
    ['Cre\u0300me tile', 'crème'],
    ['Weißglas', 'weissglas'],
    ['İzmir marble', 'izmir'],
    ['Plumber’s putty', "plumber's"],
    ['Brushed brass faucet', '  faucet   brush '],
    ['Valve (1/2") [*]', '(1/2”) [*'],
    ['浴室タイル', 'タイル'],
  ])('finds "%s" by "%s"', (name, query) => {
    expect(isItemFound(name, query)).toBe(true);
  });

  it.each([
    ['Brass faucet', 'brass sink'],
    ['Brass faucet', ' '],
    ['Brass faucet', '.*'],
    ['Brass faucet', 'null'],
  ])('does not find "%s" by "%s"', (name, query) => {
    expect(isItemFound(name, query)).toBe(false);
  });
});

it.each<[string, EntityRows]>([
  ['remodel', { project: [buildRow('project')] }],
  ['kitchen', { room: [buildRow('room')] }],
  ['hp-20418', { item: [buildRow('item', { orderNumber: 'HP-20418' })] }],
  ['qf-110', { recordEntry: [buildRow('recordEntry', { modelNumber: 'QF-110' })] }],
  [
    'bathroom paint',
    { recordEntry: [buildRow('recordEntry', { paintColor: 'Sage', roomId: 'a' })] },
  ],
  ['sink warranty', { recordEntry: [buildRow('recordEntry', { warrantyUntil: '2030-01-01' })] }],
  ['tiler', { professional: [buildRow('professional', { trade: 'Tiler' })] }],
  ['permit', { fileDoc: [buildRow('fileDoc', { kind: 'permit' })] }],
  ['shutoff', { note: [buildRow('note', { body: 'Water\n\nThe shutoff is by the stairs.' })] }],
  ['dumpster', { task: [buildRow('task')] }],
  ['filter', { reminder: [buildRow('reminder')] }],
])('finds a row by "%s"', (query, rows) => {
  expect(findIds(createHomeReader(rows), query)).toHaveLength(1);
});

it('omits the rows of a deleted project', () => {
  const project = buildRow('project');
  const rows = { project: [project], item: [buildRow('item', { projectId: project.id })] };
  expect(findIds(createHomeReader(rows, [deleteRow('project', project.id)]), 'sink')).toEqual([]);
});

it('ranks the start of a title, then the rest of a title, then other fields', () => {
  const item = [
    buildRow('item', { id: 'vendor', name: 'Grout', vendor: 'Tile Depot' }),
    buildRow('item', { id: 'title', name: 'Floor tile' }),
    buildRow('item', { id: 'titleStart', name: 'Tile adhesive' }),
  ];
  expect(findIds(createHomeReader({ item }), 'tile')).toEqual(['titleStart', 'title', 'vendor']);
});

describe('findMatchedText', () => {
  const result = { entity: 'item', row: buildRow('item', { vendor: 'Café Sinks' }) } as const;

  it('returns the field that holds a word which is not on screen', () => {
    expect(findMatchedText(result, vocabulary, ['sink', 'cafe'], 'Sink')).toBe('Café Sinks');
  });

  it('returns nothing when every word is on screen', () => {
    expect(findMatchedText(result, vocabulary, ['sink'], 'Sink')).toBeUndefined();
  });

  it('shortens a long line around the match', () => {
    const row = buildRow('note', { body: 'Title\na b c d e f valve g h i j k l m n o' });
    expect(findMatchedText({ entity: 'note', row }, vocabulary, ['valve'], 'Title')).toBe(
      '…c d e f valve g h i j k l m…',
    );
  });
});
