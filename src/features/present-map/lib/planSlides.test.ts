import { getTree } from '@entities/map/lib/buildTree';
import { parseNotation } from '@entities/map/testing/createCommandHarness';
import {
  createTestDocument,
  generateDocument,
} from '@entities/map/testing/generateDocument';
import { containsRect } from '@entities/scene/lib/geometry/rects';
import { listSceneDrawables } from '@entities/scene/lib/shapes/drawables/sceneDrawables';
import { getScene } from '@entities/scene/model/getScene';
import { estimatedFontStore } from '@entities/scene/testing/estimatedFontStore';

import {
  moveSlideIndex,
  presentationReducer,
  setSlides,
} from '../model/presentationSlice';
import { createInkTimeline } from './createInkTimeline';
import { planSlides } from './planSlides';

const PHONE = { width: 300, height: 480 };
const DESKTOP = { width: 1260, height: 700 };

const createScene = document => getScene(getTree(document), estimatedFontStore);
const parseScene = notation =>
  createScene(createTestDocument({ root: parseNotation(notation) }));

it('has one slide per root child between two overviews', () => {
  const listTexts = notation =>
    planSlides(parseScene(notation), DESKTOP).map(({ title, texts }) =>
      [title, ...texts].join(' '),
    );

  expect(listTexts('R(A(a(x) b) B)')).toEqual([
    'R A B',
    'A a x b',
    'B',
    'R A B',
  ]);
  expect(listTexts('R')).toEqual(['R']);
});

it.each([
  ['balanced', 'marker', PHONE, 13],
  ['down', 'marker', PHONE, 13],
  ['left', 'pen', PHONE, 13],
  ['balanced', 'marker', DESKTOP, 18],
])(
  'shows every label legibly in layout %s, style %s, area %j',
  (layout, branchStyle, area, minFontSize) => {
    const scene = createScene(
      generateDocument({ nodeCount: 300, style: { layout, branchStyle } }),
    );

    const slides = planSlides(scene, area);

    for (const { nodeIds, bounds } of slides) {
      const zoom = Math.min(
        area.width / bounds.width,
        area.height / bounds.height,
      );
      for (const node of nodeIds.map(id => scene.nodesById.get(id))) {
        expect(containsRect(bounds, node)).toBe(true);
        expect(node.style.fontSize * zoom).toBeGreaterThan(minFontSize);
      }
    }
    expect(new Set(slides.flatMap(({ nodeIds }) => nodeIds)).size).toBe(299);
    expect(new Set(slides.map(({ key }) => key)).size).toBe(slides.length);
  },
);

it('stays on the same content when the area changes', () => {
  const scene = createScene(generateDocument({ nodeCount: 70 }));
  const phoneSlides = planSlides(scene, PHONE);

  const { slides, slideIndex } = [
    setSlides(phoneSlides),
    moveSlideIndex(15),
    setSlides(planSlides(scene, DESKTOP)),
  ].reduce(presentationReducer, undefined);

  expect(slides.length).toBeLessThan(20);
  expect(slides[slideIndex].nodeIds).toContain(phoneSlides[15].nodeIds[0]);
});

it('draws a parent before its child, over a dimmed map', () => {
  const scene = parseScene('R(A(a) B)');
  const { getProgress } = createInkTimeline(
    scene.tree,
    planSlides(scene, DESKTOP)[1].nodeIds,
  );
  const listDrawnTexts = timeRatio =>
    listSceneDrawables(scene, scene.bounds, {
      getInkProgress: id => getProgress(id, timeRatio),
    })
      .filter(({ key }) => !key.startsWith('faded'))
      .map(({ text, clip }) => (clip ? `clipped ${text}` : text));

  expect([0, 0.25, 0.75, 1].map(listDrawnTexts)).toEqual([
    ['R'],
    ['R', 'clipped A'],
    ['R', 'A', 'clipped a'],
    ['R', 'A', 'a'],
  ]);
});
