import {
  MAX_IMAGE_COUNT,
  MAX_NODE_COUNT,
  MAX_NODE_DEPTH,
  MAX_STROKE_COORDINATE_COUNT,
} from '@abstract/records/limits';
import type { NodeRecord, RecordChange } from '@abstract/records/types';
import { normalizeText } from '@shared/lib/text/normalizeText';

import { CommandError } from './types';

export function assertNodeCount(nodeCount: number): void {
  if (nodeCount > MAX_NODE_COUNT) {
    throw new CommandError(
      'nodeCountLimit',
      `nodeCount ${nodeCount} exceeds MAX_NODE_COUNT ${MAX_NODE_COUNT}`,
    );
  }
}

export function assertNodeDepth(depth: number): void {
  if (depth > MAX_NODE_DEPTH) {
    throw new CommandError(
      'nodeDepthLimit',
      `depth ${depth} exceeds MAX_NODE_DEPTH ${MAX_NODE_DEPTH}`,
    );
  }
}

const countImages = (node: NodeRecord | null) =>
  node?.imageId && !node.deletedAt ? 1 : 0;

/** A merge can exceed the limit, so only `changes` that add images are rejected. */
export function assertImageCount(
  previousCount: number,
  changes: RecordChange[],
): void {
  let imageCount = previousCount;
  for (const { collection, before, after } of changes) {
    if (collection === 'nodes') {
      imageCount += countImages(after) - countImages(before);
    }
  }
  if (imageCount > Math.max(previousCount, MAX_IMAGE_COUNT)) {
    throw new CommandError(
      'imageCountLimit',
      `imageCount ${imageCount} exceeds MAX_IMAGE_COUNT ${MAX_IMAGE_COUNT}`,
    );
  }
}

export function assertCoordinateCount(coordinateCount: number): void {
  if (coordinateCount < 2 || coordinateCount > MAX_STROKE_COORDINATE_COUNT) {
    throw new CommandError(
      'strokeLengthLimit',
      `coordinateCount ${coordinateCount} is outside 2..${MAX_STROKE_COORDINATE_COUNT}`,
    );
  }
}

/** Returns `text` normalized for storage, and rejects it when over `maxLength`. */
export function validateText(text: string, maxLength: number): string {
  const normalizedText = normalizeText(text);
  if (normalizedText.length > maxLength) {
    throw new CommandError(
      'textLengthLimit',
      `text length ${normalizedText.length} exceeds maxLength ${maxLength}`,
    );
  }
  return normalizedText;
}
