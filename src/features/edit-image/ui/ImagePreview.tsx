import { Image } from 'react-native';

import type { NodeImage } from '@abstract/records/images';
import { Icon } from '@shared/ui/Icon';
import { Box } from '@shared/ui/Stacks';

import { useImageUri } from '../model/useImageUri';

const PREVIEW_HEIGHT = 56;

type Props = { image: NodeImage };

export function ImagePreview({ image }: Props) {
  const uri = useImageUri(image.id);
  const aspectRatio = Math.min(2, Math.max(0.75, image.width / image.height));
  const size = {
    width: Math.round(PREVIEW_HEIGHT * aspectRatio),
    height: PREVIEW_HEIGHT,
  };

  return (
    <Box
      {...size}
      aria-hidden
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={6}
      backgroundColor="$pressed"
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={size} />
      ) : (
        <Icon name="image" color="$textSecondary" />
      )}
    </Box>
  );
}
