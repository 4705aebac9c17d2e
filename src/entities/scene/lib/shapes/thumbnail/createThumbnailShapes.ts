import type { MapTree } from '@abstract/records/tree';
import { UNCOLORED_MARKER_COLOR } from '@shared/config/mapColors';

import { createCenteredRect } from '../../geometry/rects';
import { fitText } from '../../text/fitText';
import type { TextEngine } from '../../text/types';
import { createTextShapes } from '../textShapes';
import type { Shape } from '../types';
import { arrangeBranches } from './arrangeBranches';
import type { ThumbnailFormat } from './thumbnailFormats';
import {
  createMajorShapes,
  createRootShapes,
  type ThumbnailContext,
} from './thumbnailParts';

const LONE_ROOT_SCALE = 1.6;

/** Counts the major branches that are not shown, on free paper near the root. */
function createCountShapes(
  { textEngine, format }: ThumbnailContext,
  omittedCount: number,
  rootX: number,
): Shape[] {
  const { maxBranchCount, labelFits, slots } = format;
  const { text, style, ...size } = fitText(
    `+${omittedCount}`,
    textEngine,
    labelFits,
    {
      maxWidth: 96,
      boldWidth: 0.04,
    },
  );
  const center =
    rootX === 0 && maxBranchCount < 6
      ? { x: slots.middle.maxEndX - size.width / 2, y: 0 }
      : { x: 0.4 * rootX, y: slots.bottom.y - 8 };
  return createTextShapes(text, textEngine, {
    rect: createCenteredRect(center, size),
    style,
    color: UNCOLORED_MARKER_COLOR,
  });
}

/** Draws the root and the first major branches around the origin. */
export function createThumbnailShapes(
  tree: MapTree,
  textEngine: TextEngine,
  format: ThumbnailFormat,
): Shape[] {
  const context = { tree, textEngine, format };
  const { rootX, branches } = arrangeBranches(tree, format);
  const majors = branches.map(branch => createMajorShapes(context, branch));
  const omittedCount = tree.root.children.length - branches.length;
  return [
    {
      x: rootX,
      y: 0,
      scale: branches.length > 0 ? 1 : LONE_ROOT_SCALE,
      children: [
        ...majors.flatMap(({ trunk }) => trunk),
        ...createRootShapes(context),
        ...majors.flatMap(({ label }) => label),
        ...(omittedCount > 0
          ? createCountShapes(context, omittedCount, rootX)
          : []),
      ],
    },
  ];
}
