import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { ElementReference } from '@abstract/records/tree';
import type { MapSummary } from '@entities/map/api/types';
import { CONTENT_MAX_WIDTH } from '@shared/config/theme/metrics';
import { EmptyState } from '@shared/ui/EmptyState';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { SearchResultCard } from './SearchResultCard';
import { parseQueryTerms } from '../lib/foldText';
import { searchMaps } from '../model/searchMaps';
import type { SearchIndex } from '../model/useSearchIndex';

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
  const terms = parseQueryTerms(query);
  const results = searchMaps(summaries, index, terms);
  const isComplete = summaries.every(
    ({ id, revision }) => index.get(id)?.revision === revision,
  );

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
      // A new query starts at the top and renders only the first cards at once.
      key={query}
      data={results}
      keyExtractor={result => result.summary.id}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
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
        <SearchResultCard result={result} terms={terms} onOpen={onOpen} />
      )}
    />
  );
}
