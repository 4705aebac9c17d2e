import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import type { MapSummary } from '@entities/map/api/types';
import { CONTENT_MAX_WIDTH } from '@shared/config/theme/metrics';
import { EmptyState } from '@shared/ui/EmptyState';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { parseQueryTerms } from '../lib/foldText';
import { type MapSearchResult, searchMaps } from '../model/searchMaps';
import type { SearchIndex } from '../model/useSearchIndex';
import { SearchResultCard } from './SearchResultCard';

type Props = {
  query: string;
  summaries: readonly MapSummary[];
  index: SearchIndex;
  bottomInset: number;
  onOpen: (mapId: string, element?: ElementReference) => void;
};

export function SearchResults({
  query,
  summaries,
  index,
  bottomInset,
  onOpen,
}: Props) {
  const { t } = useTranslation('search');
  const listRef = useRef<FlatList<MapSearchResult>>(null);
  const terms = useMemo(() => parseQueryTerms(query), [query]);
  const results = searchMaps(summaries, index, terms);
  const isComplete = summaries.every(
    ({ id, revision }) => index.get(id)?.revision === revision,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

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
        <Text role="status" variant="secondary" padding={4} paddingBottom={10}>
          {isComplete
            ? t('mapCount', { count: results.length })
            : t('searching')}
        </Text>
      }
      renderItem={({ item: result }) => (
        <SearchResultCard
          summary={result.summary}
          entries={result.entries}
          terms={terms}
          onOpen={onOpen}
        />
      )}
    />
  );
}
