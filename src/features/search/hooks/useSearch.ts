import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeReader } from '@/shared/sync';
import type { Choice } from '@/shared/ui';

import { splitQuery } from '../domain/foldText';
import type { SearchEntity, SearchVocabulary } from '../domain/searchFields';
import { buildSearchIndex, searchIndex, type SearchResult } from '../domain/searchIndex';

/** How many results a group shows beside other groups. Its filter shows the rest. */
const GROUP_PREVIEW_COUNT = 5;

type SearchFilter = SearchEntity | 'all';

interface Search {
  query: string;
  setQuery: (query: string) => void;
  words: string[];
  vocabulary: SearchVocabulary;
  /** Empty unless the results span several groups. */
  filters: Choice<SearchFilter>[];
  filter: SearchFilter;
  setFilter: (filter: SearchFilter) => void;
  results: SearchResult[];
  getGroupTitle: (result: SearchResult) => string;
}

export function useSearch(): Search {
  const { t } = useTranslation(['search', 'files']);
  const reader = useHomeReader();
  const [query, setQuery] = useState('');
  const [chosenFilter, setFilter] = useState<SearchFilter>('all');

  const vocabulary = useMemo<SearchVocabulary>(
    () => ({
      paint: t('vocabulary.paint'),
      warranty: t('vocabulary.warranty'),
      fileKinds: t('files:kind', { returnObjects: true }),
      getRoomName: roomId => reader.getRow('room', roomId)?.name,
    }),
    [reader, t],
  );
  // The index is built when the screen opens, so the first keystroke costs the same as any other.
  const index = useMemo(() => buildSearchIndex(reader, vocabulary), [reader, vocabulary]);
  const words = useMemo(() => splitQuery(query), [query]);
  const groups = useMemo(() => searchIndex(index, words), [index, words]);

  const hasSeveralGroups = groups.length > 1;
  const chosenGroup = groups.find(group => group.entity === chosenFilter);
  const fullGroup = hasSeveralGroups ? chosenGroup : groups[0];
  const groupFilters = groups.map(({ entity, entries }) => ({
    value: entity,
    label: t('filter', { group: t(`group.${entity}`), count: entries.length }),
  }));

  return {
    query,
    setQuery,
    words,
    vocabulary,
    filters: hasSeveralGroups ? [{ value: 'all', label: t('all') }, ...groupFilters] : [],
    filter: chosenGroup?.entity ?? 'all',
    setFilter,
    results:
      fullGroup?.entries ?? groups.flatMap(({ entries }) => entries.slice(0, GROUP_PREVIEW_COUNT)),
    getGroupTitle: ({ entity }) => {
      const group = t(`group.${entity}`);
      const count = groups.find(candidate => candidate.entity === entity)?.entries.length ?? 0;
      return !fullGroup && count > GROUP_PREVIEW_COUNT
        ? t('partialGroup', { group, shownCount: GROUP_PREVIEW_COUNT, count })
        : group;
    },
  };
}
