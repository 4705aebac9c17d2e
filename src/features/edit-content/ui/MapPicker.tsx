import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NodeRecord } from '@abstract/records/types';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { ListRow } from '@shared/ui/ListRow';
import { YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { TextField } from '@shared/ui/TextField';

const MAX_ROW_COUNT = 5;

type Props = { record: NodeRecord; onSelect: (mapId: string) => void };

/** Lists the linked map, then the most recently updated other maps. */
export function MapPicker({ record: { mapId, linkedMapId }, onSelect }: Props) {
  const { t } = useTranslation(['content', 'common']);
  const [query, setQuery] = useState('');
  const maps = useAppSelector(selectMapSummaries)
    .filter(({ id }) => id !== mapId)
    .map(({ id, title }) => ({
      id,
      title: title.trim() || t('common:untitledMap'),
      isLinked: id === linkedMapId,
    }));
  const matches = maps
    .filter(({ title }) =>
      title.toLowerCase().includes(query.trim().toLowerCase()),
    )
    .sort((first, second) => Number(second.isLinked) - Number(first.isLinked))
    .slice(0, MAX_ROW_COUNT);

  return (
    maps.length > 0 && (
      <YStack gap={6} paddingTop={4}>
        <Text variant="label">{t('link.maps')}</Text>
        {maps.length > MAX_ROW_COUNT && (
          <TextField
            label={t('link.findMap')}
            placeholder={t('link.findMap')}
            isLabelHidden
            icon="search"
            hint={matches.length === 0 ? t('link.noMaps') : undefined}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {matches.length > 0 && (
          <Card overflow="hidden">
            {matches.map(({ id, title, isLinked }) => (
              <ListRow
                key={id}
                title={title}
                icon={isLinked ? 'check' : 'share-2'}
                onPress={() => onSelect(id)}
              />
            ))}
          </Card>
        )}
      </YStack>
    )
  );
}
