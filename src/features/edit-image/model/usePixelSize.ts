import { imageDimensionsFromData } from 'image-dimensions';
import { useMemo, useState } from 'react';

import type { NodeImage } from '@abstract/records/images';
import { decodeDataUri } from '@shared/lib/images/dataUris';
import type { PixelSize } from '@shared/lib/images/types';

import { useImageUri } from './useImageUri';

/** Returns proportions that, unlike the node's rounded size, do not drift during a resize. */
export function usePixelSize(image: NodeImage): PixelSize {
  const [initialSize] = useState(image);
  const uri = useImageUri(image.id);
  return useMemo(
    () =>
      (uri && imageDimensionsFromData(decodeDataUri(uri).bytes)) || initialSize,
    [initialSize, uri],
  );
}
