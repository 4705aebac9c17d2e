import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { MapTree } from '@abstract/records/tree';
import { useDependencies } from '@shared/lib/store/hooks';
import { Box } from '@shared/ui/Stacks';

import { createPreview } from '../../model/createPreview';
import type { ExportOptions } from '../../model/types';
import { useAsyncResult } from '../../model/useAsyncResult';
import { PendingPreview } from './PendingPreview';
import { PreviewFrame } from './PreviewFrame';
import { TransparencyGrid } from './TransparencyGrid';

type Props = { tree: MapTree; options: ExportOptions };

export function ImagePreview({
  tree,
  options: { format, includeMark, isTransparent },
}: Props) {
  const { t } = useTranslation('export');
  const { fontStore, imageStore } = useDependencies();
  const { value: preview, hasFailed } = useAsyncResult(
    useCallback(
      () =>
        createPreview(tree, {
          format,
          includeMark,
          isTransparent,
          fontStore,
          imageStore,
        }),
      [tree, format, includeMark, isTransparent, fontStore, imageStore],
    ),
  );

  if (!preview) {
    return <PendingPreview hasFailed={hasFailed} />;
  }
  return (
    <PreviewFrame
      backgroundColor="$border"
      role="img"
      aria-label={t('preview')}
    >
      {isTransparent && <TransparencyGrid />}
      {'svg' in preview ? (
        <Box position="absolute" inset={0}>
          <SvgXml xml={preview.svg} width="100%" height="100%" />
        </Box>
      ) : (
        <Image
          source={{ uri: preview.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </PreviewFrame>
  );
}
