import Svg, { Path } from 'react-native-svg';

import type { StickerId } from '@abstract/records/types';

import { getStickerArt } from '../lib/shapes/stickers/stickerArt';
import { STICKER_BOX_SIZE } from '../lib/shapes/stickers/stickerLayers';

type Props = { stickerId: StickerId; size: number };

/** Decorative: the enclosing control provides the accessible name. */
export function StickerImage({ stickerId, size }: Props) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${STICKER_BOX_SIZE} ${STICKER_BOX_SIZE}`}
    >
      {getStickerArt(stickerId).map(
        ({ path, fill = 'none', ...paint }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...paint}
          />
        ),
      )}
    </Svg>
  );
}
