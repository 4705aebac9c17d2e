import type { SkImage } from '@shopify/react-native-skia';

import { createCache } from '@shared/lib/createCache';

import { defineDrawable, DEFINITION_CACHE_CAPACITY } from '../defineDrawable';
import { listCachedValues } from '../listCachedValues';
import type { Block, RasterRequest, TexturePixels } from './types';

function readTexturePixels(texture: SkImage): TexturePixels {
  return {
    width: texture.width(),
    height: texture.height(),
    pixels: texture.readPixels() as Uint8Array,
  };
}

/** Returns a function that converts blocks to the requests of one `executeRequest`. */
export function createRequestEncoder() {
  const evictedDefinitionIds: number[] = [];
  const sentDefinitions = createCache<{ id: number }>(
    DEFINITION_CACHE_CAPACITY,
    ({ id }) => evictedDefinitionIds.push(id),
  );
  let definitionCount = 0;

  return (blocks: Block[]): RasterRequest => {
    const definitions: RasterRequest['definitions'] = new Map();
    const encodedBlocks = blocks.map(({ drawables, ...block }) => {
      const entries = listCachedValues(drawables, sentDefinitions, drawable => {
        definitions.set(definitionCount, defineDrawable(drawable));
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
    return {
      definitions,
      blocks: encodedBlocks,
      evictedDefinitionIds: evictedDefinitionIds.splice(0),
    };
  };
}
