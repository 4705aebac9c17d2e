import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { MapSummary } from '@entities/map/api/types';
import { CONTENT_MAX_WIDTH } from '@shared/config/theme/metrics';
import { EmptyState } from '@shared/ui/EmptyState';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { parseQueryTerms } from '../lib/foldText';
import { searchMaps } from '../model/searchMaps';
import { useSearchIndex } from '../model/useSearchIndex';
import type { SearchState } from './SearchField';
import {
  SearchResultCard,
  type SearchResultCardProps,
} from './SearchResultCard';

type Props = Pick<SearchResultCardProps, 'renderThumbnail' | 'onOpen'> & {
  search: SearchState;
  summaries: readonly MapSummary[];
  bottomInset: number;
};

/** Shows nothing without a query, but indexes the maps while the field has the focus. */
export function SearchResults({
  search: { query, isFocused },
  summaries,
  bottomInset,
  ...cardProps
}: Props) {
  const { t } = useTranslation('search');
  const listRef = useRef<FlatList<MapSummary>>(null);
  const hasQuery = query.trim() !== '';
  const index = useSearchIndex(summaries, isFocused || hasQuery);
  const isComplete = summaries.every(
    ({ id, revision }) => index.get(id)?.revision === revision,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (!hasQuery) {
    return null;
  }
  const results = searchMaps(summaries, index, parseQueryTerms(query));
  if (isComplete && results.length === 0) {
    return (
      <Box role="status">
        <EmptyState
          icon="search"
          title={t('noMatches')}
          message={t('noMatchesHint')}
        />
      </Box>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={results}
      // Keys by position let a new query reuse the mounted cards.
      keyExtractor={(_result, resultIndex) => String(resultIndex)}
      initialNumToRender={2}
      maxToRenderPerBatch={4}
      windowSize={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: 16,
        paddingBottom: bottomInset,
      }}
      ListHeaderComponent={
        <Text
          role="status"
          variant="secondary"
          paddingHorizontal={4}
          paddingVertical={12}
        >
          {isComplete
            ? t('mapCount', { count: results.length })
            : t('searching')}
        </Text>
      }
      renderItem={({ item: summary }) => (
        <SearchResultCard {...cardProps} summary={summary} query={query} />
      )}
    />
  );
}
