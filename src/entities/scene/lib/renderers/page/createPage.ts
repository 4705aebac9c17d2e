import { inflateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import type { Scene } from '../../layout/types';
import {
  createMarkDrawable,
  MARK_SIZE,
} from '../../shapes/drawables/createMarkDrawable';
import { listSceneDrawables } from '../../shapes/drawables/sceneDrawables';
import type { Drawable } from '../../shapes/types';
import type { TextEngine } from '../../text/types';
import type { Page } from './types';

const PAGE_MARGIN = 48;
const MARK_INSET = 14;

/** The mark lies in the bottom margin, and is omitted when `markEngine` is `null`. */
export function createPage(
  scene: Scene,
  hasPaper: boolean,
  markEngine: TextEngine | null,
): Page {
  const { x, y, width, height } = inflateRect(scene.bounds, PAGE_MARGIN);
  const region = {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
  const markPosition = {
    x: region.x + region.width - MARK_SIZE.width - MARK_INSET,
    y: region.y + region.height - MARK_SIZE.height - MARK_INSET,
  };
  return {
    scene,
    region,
    hasPaper,
    mark: markEngine && createMarkDrawable(markPosition, markEngine),
  };
}

export function listPageDrawables(
  { scene, mark }: Page,
  region: Rect,
): Drawable[] {
  return listSceneDrawables(scene, region).concat(mark ?? []);
}
