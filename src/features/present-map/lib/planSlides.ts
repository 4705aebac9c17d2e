import {
  inflateRect,
  translateRect,
  unionRects,
} from '@entities/scene/lib/geometry/rects';
import type { Rect, Size } from '@entities/scene/lib/geometry/types';
import { listSceneNodes } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

import {
  createNoteSlides,
  createOverviewSlide,
  createSlide,
} from './createSlides';
import { getSlideZoomRange } from './slideZoom';
import type { Slide } from './types';

/** In map pixels. */
const MARGIN = 8;

type FitTest = (bounds: Rect) => boolean;
/** Siblings, with the bounds of their subtrees. */
type Run = { nodes: [SceneNode, ...SceneNode[]]; bounds: Rect };

function getBounds(node: SceneNode, field: 'bounds' | 'ownBounds'): Rect {
  return inflateRect(translateRect(node.metrics[field], node), MARGIN);
}

function createRun(node: SceneNode): Run {
  return { nodes: [node], bounds: getBounds(node, 'bounds') };
}

/** Joins consecutive siblings while their subtrees fit on one slide. */
function groupSiblings(nodes: SceneNode[], canFit: FitTest): Run[] {
  const runs: Run[] = [];
  for (const node of nodes) {
    const run = runs.at(-1);
    const bounds = run && unionRects(run.bounds, getBounds(node, 'bounds'));
    if (bounds && run.nodes[0].parent === node.parent && canFit(bounds)) {
      run.nodes.push(node);
      run.bounds = bounds;
    } else {
      runs.push(createRun(node));
    }
  }
  return runs;
}

/** Shows `node` with as many whole levels as fit, and returns the subtrees that remain. */
function splitSubtree(node: SceneNode, canFit: FitTest) {
  let bounds = getBounds(node, 'ownBounds');
  if (!canFit(bounds)) {
    const slide = createSlide(node, [node], inflateRect(node, MARGIN));
    return {
      slides: [slide, ...createNoteSlides(node)],
      remainingNodes: node.children,
    };
  }
  let nodes = [node];
  let remainingNodes = node.children;
  for (let level = node.children; level.length > 0;) {
    const nextBounds = level
      .map(child => getBounds(child, 'ownBounds'))
      .reduce(unionRects, bounds);
    if (!canFit(nextBounds)) {
      break;
    }
    bounds = nextBounds;
    nodes = nodes.concat(level);
    remainingNodes = level.filter(({ children }) => children.length > 0);
    level = level.flatMap(({ children }) => children);
  }
  return { slides: [createSlide(node, nodes, bounds)], remainingNodes };
}

/** Returns the overview, each root child in parts that are legible in `area`, and the overview again. */
export function planSlides(scene: Scene, area: Size): Slide[] {
  const { minZoom } = getSlideZoomRange(area);
  const canFit: FitTest = ({ width, height }) =>
    width * minZoom <= area.width && height * minZoom <= area.height;
  const slides = [createOverviewSlide(scene, 'start')];
  // A sync merge can make a tree too deep for recursion.
  const stack = scene.root.children.map(createRun).reverse();
  for (let run = stack.pop(); run; run = stack.pop()) {
    const [node, sibling] = run.nodes;
    if (canFit(run.bounds)) {
      const nodes = run.nodes.flatMap(root => listSceneNodes(root));
      slides.push(createSlide(sibling?.parent ?? node, nodes, run.bounds));
    } else {
      const parts = splitSubtree(node, canFit);
      slides.push(...parts.slides);
      stack.push(...groupSiblings(parts.remainingNodes, canFit).reverse());
    }
  }
  return slides.length > 1
    ? [...slides, createOverviewSlide(scene, 'end')]
    : slides;
}
