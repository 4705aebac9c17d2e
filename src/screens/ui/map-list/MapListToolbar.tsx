import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notebook } from '@entities/map/lib/notebooks';
import {
  libraryActions,
  selectLibraryStatus,
} from '@entities/map/model/librarySlice';
import { ImportButton } from '@features/import-map/ui/ImportButton';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { IconButton } from '@shared/ui/IconButton';
import { MenuTrigger } from '@shared/ui/MenuTrigger';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { ListColumn } from './ListColumn';
import type { ListOverlay } from './types';

/** Turns Feather's rising bars into the usual sort icon. */
const SORT_ICON_STYLE = { transform: [{ scaleY: -1 }, { rotate: '90deg' }] };

type Props = {
  notebook?: Notebook;
  mapCount: number;
  isSelecting: boolean;
  onToggleSelecting: () => void;
  onOpenOverlay: (overlay: ListOverlay) => void;
  onOpenMap: (mapId: string) => void;
};

export function MapListToolbar({
  notebook,
  mapCount,
  isSelecting,
  onToggleSelecting,
  onOpenOverlay,
  onOpenMap,
}: Props) {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isCountKnown = useAppSelector(selectLibraryStatus) === 'ready';
  const isWide = useIsWideLayout();

  return (
    <ListColumn paddingTop={isWide ? 14 : 6}>
      <XStack marginRight={-10}>
        {notebook && (
          <IconButton
            icon="chevron-left"
            label={t('allMaps')}
            marginLeft={-14}
            marginRight={-4}
            onPress={() => dispatch(libraryActions.openNotebook(null))}
          />
        )}
        <XStack flex={1} alignItems="baseline" gap={12}>
          {mapCount > 0 && (
            <Heading
              level={isWide ? 2 : 3}
              aria-level={2}
              flexShrink={1}
              numberOfLines={1}
            >
              {notebook?.name ?? t('allMaps')}
            </Heading>
          )}
          {mapCount > 0 && isWide && isCountKnown && (
            <Text variant="secondary" flexShrink={0}>
              {t('mapCount', { count: mapCount })}
            </Text>
          )}
        </XStack>
        {mapCount > 0 && (
          <>
            <View style={SORT_ICON_STYLE}>
              <MenuTrigger
                icon="bar-chart"
                label={t('sort.action')}
                onOpen={anchor => onOpenOverlay({ kind: 'sortMenu', anchor })}
              />
            </View>
            <IconButton
              icon="check-circle"
              label={t('selection.start')}
              isSelected={isSelecting}
              onPress={onToggleSelecting}
            />
          </>
        )}
        <ImportButton onOpenMap={onOpenMap} />
        {notebook ? (
          <MenuTrigger
            label={t('notebooks.actions', { name: notebook.name })}
            onOpen={anchor =>
              onOpenOverlay({ kind: 'notebookMenu', notebook, anchor })
            }
          />
        ) : (
          <IconButton
            icon="trash-2"
            label={t('common:screens.DeletedMaps')}
            onPress={() => navigation.navigate('DeletedMaps')}
          />
        )}
      </XStack>
    </ListColumn>
  );
}
