import fc from 'fast-check';

import { MAP_LAYOUTS } from '@abstract/records/constants';
import { MAX_NODE_COUNT } from '@abstract/records/limits';
import { listSubtreeNodes } from '@abstract/records/tree';

import {
  createTestTree,
  editTestTree,
  listFanNodes,
} from '../../testing/createTestTree';
import { treeArbitrary } from '../../testing/treeArbitrary';
import { subtractPoints } from '../geometry/points';
import { getDistanceToPolyline } from '../geometry/polylines';
import {
  containsRect,
  getBoundingRect,
  getDistanceToRect,
  inflateRect,
  rectsIntersect,
} from '../geometry/rects';
import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { buildScene } from './buildScene';
import { routeConnector } from './connectorRoutes';
import { getConnector } from './connectors';
import { getCollapseBadgeRect, getInputPort } from './nodeGeometry';
import { findNearestNode, listSceneNodes } from './queries/findNodes';

const layOutTree = (tree, measureText = estimatedTextEngine.measureText) =>
  buildScene(tree, { ...estimatedTextEngine, measureText }).nodes;
const assertForTrees = predicate =>
  fc.assert(fc.property(treeArbitrary, predicate), {
    seed: 1,
    numRuns: 150,
    endOnFailure: true,
  });

describe('computeLayout', () => {
  it('positions exactly the visible nodes, with no overlap', () => {
    assertForTrees(tree => {
      const nodes = layOutTree(tree);
      const expectedNodes = listSubtreeNodes(
        tree.root,
        node => !node.record.collapsed,
      );
      const overlappingNodes = nodes.filter(node =>
        nodes.some(other => other !== node && rectsIntersect(node, other)),
      );
      expect(nodes.map(({ id }) => id)).toEqual(
        expectedNodes.map(({ id }) => id),
      );
      expect(overlappingNodes.map(({ id }) => id)).toEqual([]);
    });
  });

  it('routes no connector through a node other than its parent', () => {
    assertForTrees(tree => {
      const nodes = layOutTree(tree);
      for (const node of nodes.slice(1)) {
        const points = routeConnector(
          getConnector(node.parent, node),
          getInputPort(node),
        ).flat();
        const bounds = inflateRect(getBoundingRect(points), 1);
        const boxes = nodes
          .filter(
            other => other !== node.parent && rectsIntersect(other, bounds),
          )
          .map(other => inflateRect(other, -1));
        expect(
          boxes.filter(box =>
            points.some(point => getDistanceToRect(point, box) === 0),
          ),
        ).toEqual([]);
      }
    });
  });

  it('encloses the box, badge and child bounds of a node in its subtreeBounds', () => {
    assertForTrees(tree => {
      const offset = { offsetX: -300, offsetY: -300 };
      const nodes = layOutTree(
        editTestTree(tree, tree.nodes.length - 1, offset),
      );
      const overflowingRects = nodes.flatMap(node =>
        [
          node,
          getCollapseBadgeRect(node) ?? node,
          ...node.children.map(child => child.subtreeBounds),
        ].filter(rect => !containsRect(node.subtreeBounds, rect)),
      );
      expect(overflowingRects).toEqual([]);
    });
  });

  it.each([
    ['balanced', ['right', 'left']],
    ['right', ['right', 'right']],
    ['left', ['left', 'left']],
    ['down', ['down', 'down']],
  ])(
    'positions root children of sides R and L in layout %s',
    (layout, expectedDirections) => {
      const nodes = [
        {},
        { parentId: 'n0', side: 'R' },
        { parentId: 'n0', side: 'L' },
      ];
      const [root, ...children] = layOutTree(createTestTree({ layout, nodes }));
      children.forEach((child, index) => {
        const gaps = {
          right: child.x - root.x - root.width,
          left: root.x - child.x - child.width,
          down: child.y - root.y - root.height,
        };
        expect(gaps[expectedDirections[index]]).toBeGreaterThan(0);
      });
    },
  );

  it('applies an offset to the node and its descendants only', () => {
    const nodes = [...listFanNodes(1), { parentId: 'n0' }];
    const before = layOutTree(createTestTree({ nodes }));
    Object.assign(nodes[1], { offsetX: 200, offsetY: -30 });
    const after = layOutTree(createTestTree({ nodes }));
    expect(
      after.map((node, index) => subtractPoints(node, before[index])),
    ).toEqual([
      { x: 0, y: 0 },
      { x: 200, y: -30 },
      { x: 200, y: -30 },
      { x: 0, y: 0 },
    ]);
  });

  it('keeps a trunk continuous when one of its nodes has an offset', () => {
    const nodes = listFanNodes(30);
    Object.assign(nodes[8], { offsetX: 300 });
    const leaves = layOutTree(createTestTree({ nodes })).slice(2);
    const lines = leaves.map(leaf =>
      routeConnector(
        getConnector(leaf.parent, leaf),
        getInputPort(leaf),
      ).flat(),
    );
    const detachedLines = lines.filter(line =>
      lines.every(
        other => other === line || getDistanceToPolyline(line[0], other) > 0.01,
      ),
    );
    expect(leaves.filter(leaf => leaf.trunkOffset).length).toBeGreaterThan(20);
    expect(detachedLines).toEqual([]);
  });

  it('gives the same result after any edits as without cached subtrees', () => {
    const editArbitrary = fc.record({
      nodeIndex: fc.nat(),
      layout: fc.option(fc.constantFrom(...MAP_LAYOUTS), { freq: 2 }),
      fields: fc.oneof(
        fc.record({ text: fc.string({ maxLength: 200 }) }),
        fc.record({ collapsed: fc.boolean() }),
        fc.record({ side: fc.constantFrom('L', 'R') }),
        fc.record({ order: fc.nat(90) }),
        fc.record({ offsetX: fc.nat(300), offsetY: fc.nat(300) }),
        fc.record({ parentId: fc.nat(20).map(index => `n${index}`) }),
        fc.record({ id: fc.uuid().map(id => `new-${id}`) }),
        fc.constant({ deletedAt: '2027-01-02T00:00:00.000Z' }),
      ),
    });
    const listGeometry = nodes =>
      nodes.map(({ id, x, y, width, height, subtreeBounds, trunkOffset }) =>
        JSON.stringify([id, x, y, width, height, subtreeBounds, trunkOffset]),
      );
    fc.assert(
      fc.property(treeArbitrary, fc.array(editArbitrary), (tree, edits) => {
        layOutTree(tree);
        for (const { nodeIndex, layout, fields } of edits) {
          tree = editTestTree(
            tree,
            nodeIndex % tree.nodes.length,
            fields,
            layout,
          );
          const measureText = (text, style) =>
            estimatedTextEngine.measureText(text, style);
          expect(listGeometry(layOutTree(tree))).toEqual(
            listGeometry(layOutTree(tree, measureText)),
          );
        }
      }),
      { seed: 1, numRuns: 100, endOnFailure: true },
    );
  });

  it('measures only an edited node and its ancestors', () => {
    const tree = createTestTree({ nodes: listFanNodes(50) });
    const measureText = jest.fn(estimatedTextEngine.measureText);
    layOutTree(tree, measureText);
    measureText.mockClear();
    layOutTree(editTestTree(tree, 20, { id: 'new', text: 'New' }), measureText);
    expect(measureText.mock.calls.map(([text]) => text)).toEqual([
      'Root',
      'Major',
      'New',
    ]);
  });

  it('lays out a chain of MAX_NODE_COUNT nodes without a stack overflow', () => {
    const nodes = Array.from({ length: MAX_NODE_COUNT }, (_, index) => ({
      parentId: index === 0 ? null : `n${index - 1}`,
    }));
    const { root, nodesById } = buildScene(
      createTestTree({ nodes }),
      estimatedTextEngine,
    );
    const leaf = nodesById.get(`n${MAX_NODE_COUNT - 1}`);
    expect(leaf.x + leaf.width).toBe(root.x + root.subtreeBounds.width);
    expect(listSceneNodes(root)).toHaveLength(MAX_NODE_COUNT);
    expect(findNearestNode({ root }, leaf).id).toBe(leaf.id);
  });
});
