import type { MapTree, TreeNode } from '@abstract/records/tree';
import { INK_COLOR, ON_INK_COLOR } from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';

import { getRecordSeed } from '../../geometry/noise';
import { ORIGIN } from '../../geometry/points';
import { createCenteredRect } from '../../geometry/rects';
import { createWobble } from '../../geometry/wobble';
import { getDisplayText } from '../../layout/labelContent';
import { fitText, type TextFit } from '../../text/fitText';
import type { TextEngine } from '../../text/types';
import { createRootLoopShapes } from '../loopShapes';
import { createInkRootShapes } from '../marker/createInkRootShapes';
import { createTextShapes } from '../textShapes';
import type { Shape } from '../types';
import type { ThumbnailBranch } from './arrangeBranches';
import { createTrunkShapes } from './createTrunkShapes';
import type { ThumbnailFormat } from './thumbnailFormats';

export type ThumbnailContext = {
  tree: MapTree;
  textEngine: TextEngine;
  format: ThumbnailFormat;
};

const ROOT_LOOP_STYLE = { penWidth: 3.6, loopExponent: 2.5, rotation: -0.052 };
const BOLD_WIDTH = 0.045;
/** A column with a smaller pitch cannot fit a second line. */
const MIN_TWO_LINE_PITCH_IN_EM = 3.2;

const getNodeWobble = ({ map }: MapTree, { record }: TreeNode) =>
  createWobble(getRecordSeed(record), 0.7 * map.wobble);

export function createRootShapes({
  tree,
  textEngine,
  format,
}: ThumbnailContext): Shape[] {
  const { rootFits, maxRootTextWidth, rootPadding } = format;
  const isMarker = tree.map.branchStyle === 'marker';
  const { text, style, width, height } = fitText(
    getDisplayText(tree.root.record).trim() || '…',
    textEngine,
    rootFits,
    { maxWidth: maxRootTextWidth, boldWidth: BOLD_WIDTH },
  );
  // The corners of several lines reach farther into the loop's curve.
  const widthRatio = height > style.lineHeight ? 1.13 : 1.03;
  const loopRect = createCenteredRect(ORIGIN, {
    width:
      Math.max(widthRatio * width, 0.65 * maxRootTextWidth) + rootPadding.width,
    height: Math.max(height, 1.15 * rootPadding.height) + rootPadding.height,
  });
  const createLoopShapes = isMarker
    ? createInkRootShapes
    : createRootLoopShapes;
  return [
    ...createLoopShapes(
      loopRect,
      ROOT_LOOP_STYLE,
      getNodeWobble(tree, tree.root),
    ),
    {
      x: 0,
      y: -0.06 * style.fontSize,
      rotation: isMarker ? ROOT_LOOP_STYLE.rotation : 0,
      children: createTextShapes(text, textEngine, {
        rect: createCenteredRect(ORIGIN, { width, height }),
        style,
        color: isMarker ? ON_INK_COLOR : INK_COLOR,
      }),
    },
  ];
}

export function createMajorShapes(
  { tree, textEngine, format }: ThumbnailContext,
  { node, slot, sign, pitch = Infinity }: ThumbnailBranch,
): { trunk: Shape[]; label: Shape[] } {
  const { branchStyle = 'pen', paperColor } = tree.map;
  const {
    trunkWidths,
    labelFits: [firstFit, ...otherFits],
  } = format;
  const { y, labelStartX, minEndX, maxEndX } = slot;
  const palette = getMarkerPalette(node.markerColor, paperColor);
  const fitsPitch = ([fontSize, maxLineCount]: TextFit) =>
    maxLineCount === 1 || pitch >= MIN_TWO_LINE_PITCH_IN_EM * fontSize;
  const { text, style, width, height } = fitText(
    getDisplayText(node.record),
    textEngine,
    [firstFit, ...otherFits.filter(fitsPitch)],
    { maxWidth: maxEndX - labelStartX, boldWidth: BOLD_WIDTH },
  );
  const endX = Math.max(minEndX, labelStartX + width);
  const bendX = Math.max(0.55 * minEndX, 1.25 * labelStartX);
  const labelCenter = {
    x: sign * (endX - width / 2),
    y: y - 0.9 * trunkWidths.end - height / 2,
  };
  return {
    trunk: createTrunkShapes(
      { bendX: sign * bendX, endX: sign * endX, y },
      {
        trunkWidths: {
          ...trunkWidths,
          start: Math.min(trunkWidths.start, pitch / 2),
        },
        branchStyle,
        palette,
        wobble: getNodeWobble(tree, node),
      },
    ),
    label: createTextShapes(text, textEngine, {
      rect: createCenteredRect(labelCenter, { width, height }),
      align: sign > 0 ? 'right' : 'left',
      style,
      color:
        branchStyle === 'marker' && node.markerColor ? palette.text : INK_COLOR,
    }),
  };
}
