import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@entities/map/ui/OfflineBanner';
import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { useBackup } from '@features/export-map/model/useBackup';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Heading } from '@shared/ui/Heading';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import {
  getGridMetrics,
  GRID_MAX_WIDTH,
} from '@widgets/map-grid/lib/computeGridLayout';

import { MapListActions } from './MapListActions';

/** Equal columns on both sides centre the search field when there is space. */
const SIDE_COLUMN_WIDTH = 290;

type Props = { searchField: ReactNode; onOpenMap: (mapId: string) => void };

export function MapListHeader({ searchField, onOpenMap }: Props) {
  const { t } = useTranslation('common');
  const isWide = useIsWideLayout();
  const { backUpMaps } = useBackup();

  return (
    <YStack
      width="100%"
      maxWidth={GRID_MAX_WIDTH}
      alignSelf="center"
      gap={10}
      paddingHorizontal={getGridMetrics(isWide).padding}
      paddingTop={isWide ? 28 : 16}
      paddingBottom={isWide ? 16 : 8}
    >
      <XStack gap={isWide ? 24 : 0}>
        <Heading
          level={1}
          flexGrow={1}
          maxWidth={SIDE_COLUMN_WIDTH}
          fontSize={38}
          lineHeight={50}
          maxFontSizeMultiplier={1.1}
        >
          {t('appName')}
        </Heading>
        {isWide && (
          <Box flexGrow={1} flexShrink={1} flexBasis={360}>
            {searchField}
          </Box>
        )}
        <XStack
          justifyContent="flex-end"
          {...(isWide
            ? { minWidth: SIDE_COLUMN_WIDTH }
            : { flexGrow: 1, marginRight: -8 })}
        >
          <MapListActions onOpenMap={onOpenMap} />
        </XStack>
      </XStack>
      {!isWide && searchField}
      <OfflineBanner />
      <StorageWarning onExport={backUpMaps} />
    </YStack>
  );
}
