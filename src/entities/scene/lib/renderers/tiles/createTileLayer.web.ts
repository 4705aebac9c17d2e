import { containsRect, intersectRects } from '../../geometry/rects';
import type { Point, Rect, Viewport } from '../../geometry/types';
import type { Block } from '../blocks/types';
import type { LayerSource } from './createDamageTracker';
import { createTileGrid, type TileGrid } from './createTileGrid.web';

export type LayerTarget = {
  source: LayerSource;
  /** In map space. */
  area: Rect;
  /** Device pixels per map pixel. */
  scale: number;
  isZooming: boolean;
};

/** During a zoom, tiles are scaled within this range before they are rasterized again. */
const MIN_SCALE_RATIO = 0.7;
const MAX_SCALE_RATIO = 1.6;

/** A dense screen hides a lower resolution while it zooms, which halves the pixels to replace. */
const getZoomResolution = () => (devicePixelRatio >= 2 ? 0.7 : 1);

const getGridScale = ({ scale, isZooming }: LayerTarget) =>
  isZooming ? scale * getZoomResolution() : scale;

function keepsScale(grid: TileGrid, { scale, isZooming }: LayerTarget) {
  const scaleRatio = scale / grid.scale;
  return isZooming
    ? scaleRatio > MIN_SCALE_RATIO &&
        scaleRatio * getZoomResolution() < MAX_SCALE_RATIO
    : scaleRatio === 1;
}

/** Shows a source at any zoom in `container`. A plan changes nothing until it is committed. */
export function createTileLayer(container: HTMLElement, isOpaque: boolean) {
  const element = container.appendChild(document.createElement('div'));
  element.style.position = 'absolute';
  let shownGrid: TileGrid | undefined;
  let plan: (LayerTarget & { grid: TileGrid }) | undefined;
  let firstTarget: (LayerTarget & { visibleSource: LayerSource }) | undefined;

  /** Until a change or a prefetch, the first tiles omit the drawables outside the window. */
  const getUrgentSource = (target: LayerTarget): LayerSource => {
    const { source, area } = target;
    if (isOpaque && !shownGrid) {
      firstTarget = {
        ...target,
        visibleSource: region => source(intersectRects(region, area)),
      };
    }
    if (
      firstTarget?.source !== source ||
      !containsRect(firstTarget.area, area)
    ) {
      firstTarget = undefined;
    }
    return firstTarget?.visibleSource ?? source;
  };

  const commitPlan = (bitmaps: ImageBitmap[]) => {
    if (shownGrid !== plan?.grid) {
      shownGrid?.view.dispose();
      shownGrid = plan?.grid;
      element.append(...(shownGrid ? [shownGrid.view.element] : []));
    }
    // The new tiles reuse the canvases that the previous grid has released.
    plan?.grid.commitTiles(bitmaps, plan.area);
  };

  return {
    style: element.style,
    /** Without a `target` the layer becomes empty. */
    planUpdate(target: LayerTarget | null): Block[] {
      plan = target
        ? {
            ...target,
            grid:
              shownGrid && keepsScale(shownGrid, target)
                ? shownGrid
                : createTileGrid(getGridScale(target), isOpaque),
          }
        : undefined;
      return plan?.grid.planUpdate(plan.area, getUrgentSource(plan)) ?? [];
    },
    /** Makes the next commit remove the tiles around the planned area. */
    planEviction: () => plan?.grid.planEviction(plan.area),
    planPrefetch: (): Block[] => {
      firstTarget = undefined;
      return plan?.grid.planPrefetch(plan.area, plan.source) ?? [];
    },
    /** Removes the bitmaps of the planned blocks from the start of `bitmaps`. */
    commitPlan,
    hasTileAt: (point: Point) => shownGrid?.view.hasTileAt(point) ?? false,
    setTransform: (transform: Viewport) =>
      shownGrid?.view.setTransform(transform),
    clear(): void {
      plan = undefined;
      commitPlan([]);
    },
  };
}
