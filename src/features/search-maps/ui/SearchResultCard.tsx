import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapSummary } from '@entities/map/api/types';
import { getDisplayTitle } from '@entities/map/lib/getDisplayTitle';
import type { EditorParameters } from '@shared/config/routes';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Card } from '@shared/ui/Card';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { parseQueryTerms } from '../lib/foldText';
import type { SearchEntry } from '../lib/searchEntries';
import { listResultEntries, narrowQuery } from '../model/searchMaps';
import { useMapEntries } from '../model/useMapEntries';
import { Excerpt } from './Excerpt';
import { ResultHeader } from './ResultHeader';

const MAX_ROW_COUNT = 4;
const ICON_BY_KIND = {
  node: 'corner-down-right',
  decoration: 'file',
  relation: 'corner-up-right',
} as const;
const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  minHeight: TOUCH_TARGET_SIZE,
  paddingHorizontal: 10,
  paddingVertical: 4,
} as const;

export type SearchResultCardProps = {
  summary: MapSummary;
  query: string;
  renderThumbnail: (summary: MapSummary) => ReactNode;
  onOpen: (parameters: EditorParameters) => void;
};

export const SearchResultCard = memo(function SearchResultCard({
  summary,
  query,
  renderThumbnail,
  onOpen,
}: SearchResultCardProps) {
  const { t } = useTranslation('search');
  const terms = parseQueryTerms(query);
  const rowMatches = listResultEntries(
    useMapEntries(summary),
    getDisplayTitle(summary),
    terms,
  );
  const firstOmittedMatch = rowMatches[MAX_ROW_COUNT];
  const openMatch = (match?: SearchEntry) =>
    onOpen({
      mapId: summary.id,
      focus: match?.element,
      query: match && narrowQuery(query, match),
    });

  return (
    <Card padding={6} marginBottom={12}>
      <ResultHeader
        summary={summary}
        terms={terms}
        thumbnail={renderThumbnail(summary)}
        onPress={() => openMatch(rowMatches[0])}
      />
      {rowMatches
        .slice(0, MAX_ROW_COUNT)
        .map(({ element, text, contextText }, index) => (
          <Touchable
            key={index}
            aria-label={text}
            {...ROW_STYLE}
            onPress={() => openMatch(rowMatches[index])}
          >
            <Icon
              name={ICON_BY_KIND[element.kind]}
              size={16}
              color="$textSecondary"
            />
            <Excerpt text={text} terms={terms} />
            <Text variant="caption" maxWidth="32%" numberOfLines={1}>
              {contextText}
            </Text>
          </Touchable>
        ))}
      {firstOmittedMatch && (
        <Touchable {...ROW_STYLE} onPress={() => openMatch(firstOmittedMatch)}>
          <Icon name="more-horizontal" size={16} color="$textSecondary" />
          <Text variant="secondary">
            {t('moreMatches', { count: rowMatches.length - MAX_ROW_COUNT })}
          </Text>
        </Touchable>
      )}
    </Card>
  );
});
