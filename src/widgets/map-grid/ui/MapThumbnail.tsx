import { Image, StyleSheet } from 'react-native';

import type { MapSummary } from '@entities/map/api/types';
import type { ThumbnailKind } from '@entities/scene/lib/shapes/thumbnail/thumbnailFormats';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';
import { Icon } from '@shared/ui/Icon';
import { Box, type BoxProps } from '@shared/ui/Stacks';

import { useThumbnailUri } from '../model/useThumbnailUri';

type Props = BoxProps & { summary: MapSummary; kind?: ThumbnailKind };

export function MapThumbnail({ summary, kind = 'card', ...boxProps }: Props) {
  const uri = useThumbnailUri(summary, kind);
  const paperColor = !summary.isLoading && summary.map?.paperColor;

  return (
    <Box
      aria-hidden
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      pointerEvents="none"
      backgroundColor={
        paperColor ? PAPER_COLOR_VALUES[paperColor] : '$surfaceMuted'
      }
      {...boxProps}
    >
      {!paperColor && (
        <Icon
          name={summary.isLoading ? 'download-cloud' : 'alert-triangle'}
          size={28}
          color="$textSecondary"
        />
      )}
      {paperColor && uri !== null && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Box>
  );
}
