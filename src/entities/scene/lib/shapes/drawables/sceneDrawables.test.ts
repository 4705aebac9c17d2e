import fc from 'fast-check';

import { createTestTree, listFanNodes } from '../../../testing/createTestTree';
import { treeArbitrary } from '../../../testing/treeArbitrary';
import { addVector, unpackPoints } from '../../geometry/points';
import { getDistanceToRect, rectsIntersect } from '../../geometry/rects';
import { buildScene } from '../../layout/buildScene';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { createLiveStrokeDrawable } from './createLiveStrokeDrawable';
import { listDraggedDrawables, listSceneDrawables } from './sceneDrawables';

function listAllDrawables(tree, overlay = {}) {
  const scene = buildScene(tree, estimatedTextEngine);
  return listSceneDrawables(scene, scene.bounds, overlay);
}

const listShapes = drawable => Object.values(drawable.createShapes()).flat();

describe('listSceneDrawables', () => {
  it('keeps every path inside the bounds of its drawable', () => {
    fc.assert(
      fc.property(treeArbitrary, tree => {
        const outsidePoints = listAllDrawables(tree).flatMap(drawable =>
          listShapes(drawable)
            .flatMap(shape => shape.path ?? [])
            .flatMap(({ splines }) => unpackPoints(splines.flat()))
            .filter(
              point =>
                getDistanceToRect(
                  addVector(point, drawable.position),
                  drawable.bounds,
                ) !== 0,
            ),
        );
        expect(outsidePoints).toEqual([]);
      }),
      { seed: 3, numRuns: 20, endOnFailure: true },
    );
  });

  it('lists only what a viewport shows of 2,000 siblings', () => {
    const tree = createTestTree({ nodes: listFanNodes(2000) });
    const region = { x: 0, y: 5000, width: 1280, height: 800 };
    const drawables = listSceneDrawables(
      buildScene(tree, estimatedTextEngine),
      region,
    );
    const expectedDrawables = listAllDrawables(tree).filter(({ bounds }) =>
      rectsIntersect(bounds, region),
    );
    expect(drawables.map(({ key }) => key)).toEqual(
      expectedDrawables.map(({ key }) => key),
    );
    expect(drawables.length).toBeLessThan(25);
  });

  it.each([
    [{ text: 'Renamed' }, 3, 1],
    [{ markerColor: 'blue' }, 1, 4],
    [{ offsetX: 50 }, 1, 1],
  ])(
    'changes a key exactly when %j changes the shapes',
    (fields, nodeIndex, expectedCount) => {
      const nodes = listFanNodes(3);
      const before = listAllDrawables(createTestTree({ nodes }));
      Object.assign(nodes[nodeIndex], fields);
      const after = listAllDrawables(createTestTree({ nodes }));
      const listChanges = getValue =>
        after.map(
          (drawable, index) => getValue(drawable) !== getValue(before[index]),
        );
      const keyChanges = listChanges(({ key }) => key);
      expect(keyChanges).toEqual(
        listChanges(drawable => JSON.stringify(listShapes(drawable))),
      );
      expect(keyChanges.filter(Boolean)).toHaveLength(expectedCount);
    },
  );

  it('omits the text of edited and covered nodes', () => {
    const drawables = listAllDrawables(
      createTestTree({ nodes: listFanNodes(2) }),
      {
        editedElement: { kind: 'node', id: 'n1' },
        coveredNodeIds: new Set(['n3']),
      },
    );
    expect(
      drawables.map(drawable =>
        listShapes(drawable).some(shape => 'runs' in shape),
      ),
    ).toEqual([true, false, true, false]);
  });

  it('dims a dragged subtree with its decorations, and lists them for the preview', () => {
    const decorations = [
      {
        kind: 'note',
        text: 'Note',
        color: 'pink',
        nodeId: 'n2',
        dx: 0,
        dy: 90,
      },
    ];
    const scene = buildScene(
      createTestTree({ nodes: listFanNodes(1), decorations }),
      estimatedTextEngine,
    );
    const overlay = {
      draggedElement: { kind: 'node', id: 'n1' },
      selectedIds: new Set(['n0', 'n1']),
    };
    const dimmedDrawables = listSceneDrawables(
      scene,
      scene.bounds,
      overlay,
    ).filter(({ opacity }) => opacity < 1);
    const expectedTexts = ['Major', 'Leaf 0', 'Note'];
    expect(dimmedDrawables.map(({ text }) => text)).toEqual(expectedTexts);
    expect(
      listDraggedDrawables(scene, scene.bounds, overlay).map(
        ({ text }) => text,
      ),
    ).toEqual(expectedTexts);
  });
});

describe('createLiveStrokeDrawable', () => {
  const getKey = (points, x) =>
    createLiveStrokeDrawable({
      points,
      strokeTool: 'pen',
      color: 'ink',
    }).getRegionKey({ x, y: 0, width: 256, height: 256 });

  it('changes the key only in the region where the stroke grows', () => {
    const points = [10, 10, 400, 10, 600, 10];
    expect(getKey([...points, 700, 50], 0)).toBe(getKey(points, 0));
    expect(getKey([...points, 700, 50], 512)).not.toBe(getKey(points, 512));
    expect(getKey(points, 1024)).toBeNull();
  });

  it('changes the key along a segment that stops being the tapered end', () => {
    const points = [10, 10, 400, 10];
    expect(getKey([...points, 600, 10], 0)).not.toBe(getKey(points, 0));
  });
});
