import fc from 'fast-check';

import { MAP_LAYOUTS } from '@abstract/records/constants';

import { createTestTree, listFanNodes } from '../../testing/createTestTree';
import { treeArbitrary } from '../../testing/treeArbitrary';
import { subtractPoints } from '../geometry/points';
import { getCurvePoint, sampleCurve } from '../geometry/polylines';
import {
  containsRect,
  getDistanceToRect,
  getRectCenter,
} from '../geometry/rects';
import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { buildScene } from './buildScene';
import { getCollapseBadgeRect } from './nodeGeometry';
import { findNearestNode } from './queries/findNodes';
import {
  findCollapseBadgeAt,
  findNodeAt,
  findStrokesAt,
  hitTest,
} from './queries/hitTest';

function createScene({ layout = 'right', collapsed = false } = {}) {
  const nodes = [...listFanNodes(5), { text: 'Other', parentId: 'n0' }];
  Object.assign(nodes[1], { collapsed });
  nodes[4].text = 'A longer label';
  const tree = createTestTree({
    layout,
    nodes,
    decorations: [
      {
        kind: 'note',
        text: 'Far away',
        color: 'yellow',
        nodeId: 'n2',
        dx: 900,
        dy: -700,
      },
      {
        kind: 'stroke',
        strokeTool: 'pen',
        points: [0, 0, 0, 200, 200, 200],
        nodeId: 'n7',
        dx: 0,
        dy: 0,
      },
    ],
    relations: [
      { fromNodeId: 'n2', toNodeId: 'n6', label: 'then' },
      { fromNodeId: 'n7', toNodeId: 'n3' },
    ],
  });
  return buildScene(tree, estimatedTextEngine);
}

describe.each(MAP_LAYOUTS)('buildScene in layout %s', layout => {
  const scene = createScene({ layout });

  it('offsets a decoration from the centre of its node', () => {
    const { position, node } = scene.decorations[0];
    expect(subtractPoints(position, getRectCenter(node))).toEqual({
      x: 900,
      y: -700,
    });
  });

  it('includes decorations and relations in the bounds', () => {
    const elements = [
      ...scene.decorations,
      ...scene.relations.map(relation => relation.getRoute()),
    ];
    expect(
      elements.map(({ bounds }) => containsRect(scene.bounds, bounds)),
    ).toEqual([true, true, true, true]);
  });

  it('routes a relation from edge to edge, around the labels between', () => {
    const { curve } = scene.relations[0].getRoute();
    const crossedNodes = scene.nodes.filter(node =>
      sampleCurve(curve).some(point => getDistanceToRect(point, node) === 0),
    );
    expect(getDistanceToRect(curve[0], scene.nodesById.get('n2'))).toBeLessThan(
      8,
    );
    expect(getDistanceToRect(curve[3], scene.nodesById.get('n6'))).toBeLessThan(
      8,
    );
    expect(crossedNodes.map(({ id }) => id)).toEqual([]);
  });
});

describe('buildScene with a collapsed node', () => {
  const scene = createScene({ collapsed: true });
  const collapsedNode = scene.nodesById.get('n1');

  it('hides the decorations and relations inside it', () => {
    expect(
      [...scene.decorations, ...scene.relations].map(({ id }) => id),
    ).toEqual(['d1', 'r1']);
  });

  it('ends a relation to a hidden node at the visible ancestor', () => {
    expect(
      findNearestNode(scene, scene.relations[0].getRoute().curve[3]).id,
    ).toBe('n1');
  });

  it('distinguishes its badge from its label', () => {
    expect(
      findCollapseBadgeAt(
        scene,
        getRectCenter(getCollapseBadgeRect(collapsedNode)),
        4,
      ).id,
    ).toBe('n1');
    expect(
      findCollapseBadgeAt(scene, getRectCenter(collapsedNode), 100),
    ).toBeNull();
  });
});

describe('scene queries', () => {
  const scene = createScene();
  const { x, y } = scene.decorations[1].position;

  it('hit-tests each kind of element', () => {
    const { curve, labelBounds } = scene.relations[0].getRoute();
    const points = [
      scene.decorations[0].position,
      { x, y },
      { x: x + 100, y: y + 203 },
      getCurvePoint(curve, 0.5),
      getRectCenter(labelBounds),
      { x: x + 100, y: y + 150 },
    ];
    expect(points.map(point => hitTest(scene, point, 4)?.id)).toEqual([
      'd0',
      'n7',
      'd1',
      'r0',
      'r0',
      undefined,
    ]);
  });

  it('finds a stroke over a node for the eraser', () => {
    expect(findStrokesAt(scene, { x, y }, 0).map(({ id }) => id)).toEqual([
      'd1',
    ]);
  });

  it('skips the subtree of an excluded node', () => {
    const point = getRectCenter(scene.nodesById.get('n3'));
    expect(findNodeAt(scene, point, 4, node => node.id === 'n1')).toBeNull();
  });

  it('finds the same nearest node as a linear search', () => {
    const coordinate = fc.integer({ min: -1500, max: 1500 });
    fc.assert(
      fc.property(
        treeArbitrary,
        fc.record({ x: coordinate, y: coordinate }),
        (tree, point) => {
          const randomScene = buildScene(tree, estimatedTextEngine);
          const expectedDistance = Math.min(
            ...randomScene.nodes.map(node => getDistanceToRect(point, node)),
          );
          expect(
            getDistanceToRect(point, findNearestNode(randomScene, point)),
          ).toBe(expectedDistance);
        },
      ),
      { seed: 2 },
    );
  });
});

it('lists decorations without positioning undecorated branches', () => {
  const scene = buildScene(
    createTestTree({
      nodes: listFanNodes(3),
      decorations: [
        { kind: 'sticker', stickerId: 'star', nodeId: 'n1', dx: 0, dy: -60 },
      ],
    }),
    estimatedTextEngine,
  );

  expect(scene.decorations.map(({ id }) => id)).toEqual(['d0']);
  expect(scene.nodesById.get('n1').childNodes).toBeNull();
});
