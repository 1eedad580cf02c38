import type { Row } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';

import { foldText } from './foldText';
import {
  FIELD_READERS,
  SEARCH_ENTITIES,
  type SearchEntity,
  type SearchVocabulary,
} from './searchFields';

const FIELD_SEPARATOR = '\n';

export type SearchResult<Entity extends SearchEntity = SearchEntity> = {
  [Name in Entity]: { entity: Name; row: Row<Name> };
}[Entity];

/** A row and its folded fields, one on each line. */
export type IndexEntry<Entity extends SearchEntity = SearchEntity> = SearchResult<Entity> & {
  text: string;
};

export interface SearchGroup {
  entity: SearchEntity;
  entries: IndexEntry[];
}

function indexRows<Entity extends SearchEntity>(
  entity: Entity,
  reader: HomeReader,
  vocabulary: SearchVocabulary,
): IndexEntry<Entity>[] {
  const listFields = FIELD_READERS[entity];
  return reader.listRows(entity).map(row => ({
    entity,
    row,
    text: foldText(listFields(row, vocabulary).filter(Boolean).join(FIELD_SEPARATOR)),
  }));
}

export function buildSearchIndex(reader: HomeReader, vocabulary: SearchVocabulary): SearchGroup[] {
  return SEARCH_ENTITIES.map(entity => ({
    entity,
    entries: indexRows(entity, reader, vocabulary),
  }));
}

/** Ranks by bucket, because sorting thousands of matches of one letter takes over a frame. */
function findMatches(entries: IndexEntry[], words: readonly string[]): IndexEntry[] {
  const matches = words.reduce(
    (remaining, word) => remaining.filter(entry => entry.text.includes(word)),
    entries,
  );
  const [firstWord = ''] = words;
  const titleStartMatches: IndexEntry[] = [];
  const titleMatches: IndexEntry[] = [];
  const detailMatches: IndexEntry[] = [];
  for (const entry of matches) {
    const matchIndex = entry.text.indexOf(firstWord);
    if (matchIndex === 0) titleStartMatches.push(entry);
    else if (entry.text.lastIndexOf(FIELD_SEPARATOR, matchIndex) < 0) titleMatches.push(entry);
    else detailMatches.push(entry);
  }
  return titleStartMatches.concat(titleMatches, detailMatches);
}

/** Returns the non-empty groups of rows that contain all of the folded `words`, best first. */
export function searchIndex(
  index: readonly SearchGroup[],
  words: readonly string[],
): SearchGroup[] {
  if (words.length === 0) return [];
  return index
    .map(({ entity, entries }) => ({ entity, entries: findMatches(entries, words) }))
    .filter(group => group.entries.length > 0);
}
