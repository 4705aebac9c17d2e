import { BRANCH_STYLES, MAP_LAYOUTS } from '@abstract/records/constants';
import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { createTestTree } from '../../../testing/createTestTree';
import {
  getRectCenter,
  inflateRect,
  rectsIntersect,
} from '../../geometry/rects';
import { buildScene } from '../../layout/buildScene';
import { hitTest } from '../../layout/queries/hitTest';
import { listEnlargedLabels } from '../../layout/queries/listEnlargedLabels';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { listCanvasDrawables } from './listCanvasDrawables';

const HALO_COLOR = PAPER_COLOR_VALUES.cream;
const MAJOR_COUNT = 6;
const nodes = [
  { text: 'A long central topic '.repeat(10) },
  ...Array.from({ length: 240 }, (_, index) => ({
    text: `Topic ${index}`,
    parentId: index < MAJOR_COUNT ? 'n0' : `n${1 + (index % MAJOR_COUNT)}`,
  })),
];

const countTextLines = shapes =>
  shapes
    .filter(({ color }) => color !== HALO_COLOR)
    .reduce(
      (count, shape) =>
        count + (shape.runs ? 1 : countTextLines(shape.children ?? [])),
      0,
    );

describe.each(BRANCH_STYLES)('zoomed out in style %s', branchStyle => {
  const createScene = fields =>
    buildScene(
      createTestTree({ branchStyle, nodes, ...fields }),
      estimatedTextEngine,
    );

  it.each(MAP_LAYOUTS)(
    'keeps the root and major labels legible, apart and tappable in layout %s',
    layout => {
      const scene = createScene({ layout });
      expect(listEnlargedLabels(scene, 0.5)).toEqual([]);
      for (const zoom of [0.3, 0.1, 0.05]) {
        const labels = listEnlargedLabels(scene, zoom);
        expect(labels.length).toBe(1 + MAJOR_COUNT);
        for (const { node, rect, style, scale } of labels) {
          expect(style.fontSize * scale * zoom).toBeGreaterThan(12);
          expect(
            labels.filter(other => rectsIntersect(other.rect, rect)).length,
          ).toBe(1);
          expect(hitTest(scene, getRectCenter(rect), 0, zoom).id).toBe(node.id);
        }
      }
    },
  );

  it('draws each label once, and no covered or edited one', () => {
    const scene = createScene({
      nodes: [{ text: 'Root' }, ...nodes.slice(1, 4)],
    });
    const countLabels = overlay =>
      countTextLines(
        listCanvasDrawables(
          scene,
          inflateRect(scene.bounds, 500),
          overlay,
          0.25,
        )
          .flatMap(drawable => Object.values(drawable.createShapes()))
          .flat(),
      );

    expect(countLabels({})).toBe(4);
    expect(
      countLabels({
        editedElement: { kind: 'node', id: 'n1' },
        coveredNodeIds: new Set(['n2']),
      }),
    ).toBe(2);
  });
});
