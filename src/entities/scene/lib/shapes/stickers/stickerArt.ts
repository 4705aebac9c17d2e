import { STICKER_IDS } from '@abstract/records/constants';
import type { StickerId } from '@abstract/records/types';

import { freeStickerLayers } from './freeStickerLayers';
import { plusStickerLayers } from './plusStickerLayers';
import { addDieCutEdge, type StickerLayer } from './stickerLayers';

type StickerArt = Record<StickerId, StickerLayer[]>;

const layersByStickerId: StickerArt = {
  ...freeStickerLayers,
  ...plusStickerLayers,
};

/** The layers of each sticker, back to front. */
export const STICKER_ART = Object.fromEntries(
  STICKER_IDS.map(stickerId => [
    stickerId,
    addDieCutEdge(layersByStickerId[stickerId]),
  ]),
) as StickerArt;
