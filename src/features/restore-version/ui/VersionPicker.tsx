import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { MapVersion } from '@entities/map/lib/versions/types';
import {
  DEVICE_VERSION_BUDGET,
  VERSION_RETENTION_DAYS,
} from '@entities/map/lib/versions/versionLimits';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { Text } from '@shared/ui/Text';

import { VersionRow } from './VersionRow';

type Props = {
  versions: MapVersion[];
  selectedId: string;
  onSelect: (versionId: string) => void;
};

export function VersionPicker({ versions, selectedId, onSelect }: Props) {
  const { t } = useTranslation('versions');

  return (
    <RadioGroup
      label={t('list.label')}
      flexGrow={1}
      flexShrink={1}
      flexDirection="column"
      flexWrap="nowrap"
      alignItems="stretch"
    >
      <FlatList
        data={versions}
        extraData={selectedId}
        initialNumToRender={20}
        contentContainerStyle={{ paddingHorizontal: 8 }}
        renderItem={({ item }) => (
          <VersionRow
            version={item}
            isSelected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
        ListHeaderComponent={
          <Text variant="caption" padding={10} paddingBottom={6}>
            {t('list.hint')}
          </Text>
        }
        ListFooterComponent={
          <Text variant="caption" padding={10}>
            {t('list.retention', {
              dayCount: VERSION_RETENTION_DAYS,
              megabyteCount: DEVICE_VERSION_BUDGET / 1e6,
            })}
          </Text>
        }
      />
    </RadioGroup>
  );
}
