import type { SkImage } from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';

import type { Drawable } from '../../shapes/types';
import { defineDrawable, DEFINITION_CACHE_CAPACITY } from '../defineDrawable';
import { listCachedValues } from '../listCachedValues';
import type { Block, RasterRequest, TexturePixels } from './types';

/** About one frame's work, and more than a map shows at its initial zoom. */
const MAX_DEFINITION_COUNT = 120;

function readTexturePixels(texture: SkImage): TexturePixels {
  return {
    width: texture.width(),
    height: texture.height(),
    pixels: texture.readPixels() as Uint8Array,
  };
}

/**
 * Returns a function that converts blocks to requests for one `executeRequest`.
 * Only the last request has the blocks. Each creates its shapes when it is read.
 */
export function createRequestEncoder() {
  const evictedDefinitionIds: number[] = [];
  const sentDefinitions = createCache<{ id: number }>(
    DEFINITION_CACHE_CAPACITY,
    ({ id }) => evictedDefinitionIds.push(id),
  );
  let definitionCount = 0;

  return (blocks: Block[]): (() => RasterRequest)[] => {
    const newDrawables: [number, Drawable][] = [];
    const encodedBlocks = blocks.map(({ drawables, ...block }) => {
      const entries = listCachedValues(drawables, sentDefinitions, drawable => {
        newDrawables.push([definitionCount, drawable]);
        return { id: definitionCount++ };
      });
      return {
        ...block,
        drawables: drawables.map(({ position, clip, texture }, index) => ({
          definitionId: (entries[index] as { id: number }).id,
          // A position can be a whole scene node.
          position: { x: position.x, y: position.y },
          clip,
          texturePixels: texture && readTexturePixels(texture),
        })),
      };
    });
    const createRequest = (batch: typeof newDrawables): RasterRequest => ({
      definitions: new Map(
        batch.map(([id, drawable]) => [id, defineDrawable(drawable)]),
      ),
      blocks: [],
      evictedDefinitionIds: [],
    });
    const requests = [];
    while (newDrawables.length > MAX_DEFINITION_COUNT) {
      const batch = newDrawables.splice(0, MAX_DEFINITION_COUNT);
      requests.push(() => createRequest(batch));
    }
    const evictedIds = evictedDefinitionIds.splice(0);
    return [
      ...requests,
      () => ({
        ...createRequest(newDrawables),
        blocks: encodedBlocks,
        evictedDefinitionIds: evictedIds,
      }),
    ];
  };
}
