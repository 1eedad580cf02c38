import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfessionalRow } from '@/features/professionals';
import { EmptyState, FilterBar, GroupedList, Screen, ScrollBody } from '@/shared/ui';

import { SearchHeader } from '../components/SearchHeader';
import { SearchIllustration } from '../components/SearchIllustration';
import { SearchResultRow } from '../components/SearchResultRow';
import { useSearch } from '../hooks/useSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const search = useSearch();
  const { query, words, vocabulary, filter, filters, results } = search;
  const emptyKey = words.length === 0 ? 'start' : 'noResults';

  return (
    <Screen>
      <SearchHeader query={query} onChange={search.setQuery} />
      {filters.length > 0 && (
        <FilterBar
          label={t('filterLabel')}
          options={filters}
          value={filter}
          onChange={search.setFilter}
        />
      )}
      {results.length > 0 ? (
        <GroupedList
          // Remounting returns the list to its top.
          key={`${filter} ${query}`}
          entries={results}
          getKey={result => result.row.id}
          getGroupTitle={search.getGroupTitle}
          renderEntry={result =>
            result.entity === 'professional' ? (
              <ProfessionalRow professional={result.row} />
            ) : (
              <SearchResultRow result={result} words={words} vocabulary={vocabulary} />
            )
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={<SearchIllustration />}
            title={t(`${emptyKey}.title`, { query: query.trim() })}
            message={t(`${emptyKey}.message`)}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
