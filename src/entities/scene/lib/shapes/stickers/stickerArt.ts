import type { StickerId } from '@abstract/records/types';

import { freeStickerLayers } from './freeStickerLayers';
import { plusStickerLayers } from './plusStickerLayers';
import { addDieCutEdge, type StickerLayer } from './stickerLayers';

type StickerArt = Record<StickerId, StickerLayer[]>;

const layersByStickerId: StickerArt = {
  ...freeStickerLayers,
  ...plusStickerLayers,
};

const artCache: Partial<StickerArt> = {};

/** Returns the layers of a sticker, back to front. */
export function getStickerArt(stickerId: StickerId): StickerLayer[] {
  return (artCache[stickerId] ??= addDieCutEdge(layersByStickerId[stickerId]));
}
