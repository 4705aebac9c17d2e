import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ElementReference } from '@abstract/records/tree';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Card } from '@shared/ui/Card';
import { Icon } from '@shared/ui/Icon';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { findMatches } from '../lib/searchEntries';
import type { MapSearchResult } from '../model/searchMaps';
import { Excerpt } from './Excerpt';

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

type Props = Pick<MapSearchResult, 'summary' | 'entries'> & {
  terms: string[];
  onOpen: (mapId: string, element?: ElementReference) => void;
};

export const SearchResultCard = memo(function SearchResultCard({
  summary,
  entries = [],
  terms,
  onOpen,
}: Props) {
  const { t } = useTranslation(['search', 'common']);
  const matches = findMatches(entries, terms);
  // The title row already shows the root node when both have the same text.
  const rowMatches =
    matches[0]?.text === summary.title ? matches.slice(1) : matches;
  const firstOmittedMatch = rowMatches[MAX_ROW_COUNT];

  return (
    <Card padding={6} marginBottom={12}>
      <Touchable
        {...ROW_STYLE}
        onPress={() => onOpen(summary.id, rowMatches[0]?.element)}
      >
        <Excerpt
          text={summary.title || t('common:untitledMap')}
          terms={terms}
          fontFamily="$heading"
          fontSize={22}
        />
        <Icon name="chevron-right" size={18} color="$textSecondary" />
      </Touchable>
      {rowMatches
        .slice(0, MAX_ROW_COUNT)
        .map(({ element, text, contextText }, index) => (
          <Touchable
            key={index}
            aria-label={text}
            {...ROW_STYLE}
            onPress={() => onOpen(summary.id, element)}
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
        <Touchable
          {...ROW_STYLE}
          onPress={() => onOpen(summary.id, firstOmittedMatch.element)}
        >
          <Icon name="more-horizontal" size={16} color="$textSecondary" />
          <Text variant="secondary">
            {t('moreMatches', { count: rowMatches.length - MAX_ROW_COUNT })}
          </Text>
        </Touchable>
      )}
    </Card>
  );
});
