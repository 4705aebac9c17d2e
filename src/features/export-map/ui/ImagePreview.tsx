import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { MapTree } from '@abstract/records/tree';
import { Spinner } from '@shared/ui/Spinner';
import { Box } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { createPreview } from '../model/createPreview';
import type { ExportOptions } from '../model/types';
import { useAsyncResult } from '../model/useAsyncResult';
import { PreviewFrame } from './PreviewFrame';
import { TransparencyGrid } from './TransparencyGrid';

type Props = { tree: MapTree; options: ExportOptions };

export function ImagePreview({
  tree,
  options: { format, includeMark, isTransparent },
}: Props) {
  const { t } = useTranslation('transfer');
  const { value: preview, hasFailed } = useAsyncResult(
    useCallback(
      () => createPreview(tree, { format, includeMark, isTransparent }),
      [tree, format, includeMark, isTransparent],
    ),
  );

  if (!preview) {
    return (
      <PreviewFrame alignItems="center" justifyContent="center">
        {hasFailed ? (
          <Text variant="secondary" textAlign="center" padding={16}>
            {t('export.previewFailed')}
          </Text>
        ) : (
          <Spinner />
        )}
      </PreviewFrame>
    );
  }
  return (
    <PreviewFrame
      backgroundColor="$border"
      role="img"
      aria-label={t('export.preview')}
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
