import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { MapTree } from '@abstract/records/tree';
import { useDependencies } from '@shared/lib/store/hooks';
import { Banner } from '@shared/ui/Banner';
import { IconButton } from '@shared/ui/IconButton';
import { Box, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { loadPdfEncoders } from '../../api/loadEncoders';
import type { ExportOptions } from '../../model/types';
import { useAsyncResult } from '../../model/useAsyncResult';
import { PendingPreview } from './PendingPreview';
import { PreviewFrame } from './PreviewFrame';

const MIN_HEIGHT = 220;
const MAX_RASTER_SIZE = { width: 720, height: 480 };

type Props = { tree: MapTree; options: ExportOptions };

export function PdfPreview({ tree, options: { includeMark, print } }: Props) {
  const { t } = useTranslation('export');
  const { fontStore, imageStore } = useDependencies();
  const [spreadIndex, setSpreadIndex] = useState(0);
  const { value: preview, hasFailed } = useAsyncResult(
    useCallback(
      async (signal: AbortSignal) =>
        (await loadPdfEncoders()).renderPdfPreview(tree, {
          fontStore,
          imageStore,
          includeMark,
          print,
          spreadIndex,
          signal,
          maxSize: MAX_RASTER_SIZE,
        }),
      [tree, fontStore, imageStore, includeMark, print, spreadIndex],
    ),
  );

  if (!preview) {
    return <PendingPreview hasFailed={hasFailed} minHeight={MIN_HEIGHT} />;
  }
  const { pageNumber, lastPageNumber, pageCount, illegibleFontSize } = preview;
  const hasPrevious = pageNumber > 1;
  const hasNext = lastPageNumber < pageCount;
  return (
    <>
      <PreviewFrame
        minHeight={MIN_HEIGHT}
        flexDirection="row"
        backgroundColor="$border"
      >
        {(hasPrevious || hasNext) && (
          <IconButton
            icon="chevron-left"
            label={t('pdf.previousPage')}
            isDisabled={!hasPrevious}
            onPress={() => setSpreadIndex(preview.spreadIndex - 1)}
          />
        )}
        <YStack flex={1} gap={4} padding={6} paddingTop={10}>
          <Box flexGrow={1} role="img" aria-label={t('preview')}>
            <Image
              source={{ uri: preview.uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </Box>
          <Text
            variant="caption"
            color="$text"
            textAlign="center"
            aria-live="polite"
          >
            {t(
              lastPageNumber > pageNumber ? 'pdf.pageRange' : 'pdf.pageNumber',
              {
                pageNumber,
                lastPageNumber,
                pageCount,
              },
            )}
          </Text>
        </YStack>
        {(hasPrevious || hasNext) && (
          <IconButton
            icon="chevron-right"
            label={t('pdf.nextPage')}
            isDisabled={!hasNext}
            onPress={() => setSpreadIndex(preview.spreadIndex + 1)}
          />
        )}
      </PreviewFrame>
      {illegibleFontSize !== null && (
        <Banner
          message={t('pdf.smallText', {
            size: Math.max(0.1, Math.floor(illegibleFontSize * 10) / 10),
          })}
        />
      )}
    </>
  );
}
