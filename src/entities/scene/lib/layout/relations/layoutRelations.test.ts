import { createSeededRandom } from '@shared/lib/testing/createSeededRandom';

import { applyRandomLayoutEdit } from '../../../testing/applyRandomLayoutEdit';
import {
  createTestTree,
  listFanNodes,
  writeTestRecord,
} from '../../../testing/createTestTree';
import { clipSegment, subtractRect } from '../../geometry/clipping';
import { sampleCurve } from '../../geometry/polylines';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { buildScene } from '../buildScene';
import { getLabelRect } from '../nodeGeometry';
import * as routing from './computeRoute';
import { listCrossedLabels } from './createObstacleProbe';

function listCrossedIds({ nodes }, lines) {
  const isCrossed = node =>
    lines.some(line =>
      line
        .slice(1)
        .some((end, index) =>
          clipSegment(line[index], end, getLabelRect(node)),
        ),
    );
  return nodes.filter(isCrossed).map(({ id }) => id);
}

function listQuaternaryNodes(nodeCount) {
  return Array.from({ length: nodeCount }, (_, index) => ({
    text: 'word '.repeat(1 + (index % 5)),
    parentId: index ? `n${Math.floor((index - 1) / 4)}` : null,
  }));
}

const listRoutes = ({ relations }) =>
  relations.map(({ getRoute }) => getRoute());

function createScene(nodes, relations) {
  return buildScene(
    createTestTree({
      branchStyle: 'marker',
      layout: 'right',
      nodes,
      relations,
    }),
    estimatedTextEngine,
  );
}

it('bows a relation round long labels between its nodes', () => {
  const nodes = listFanNodes(7);
  nodes
    .slice(4, 7)
    .forEach(node => (node.text = 'A label that reaches far out'));
  const scene = createScene(nodes, [{ fromNodeId: 'n3', toNodeId: 'n7' }]);

  const { curve } = scene.relations[0].getRoute();

  expect(listCrossedIds(scene, [sampleCurve(curve)])).toEqual([]);
});

it('interrupts a relation at each label that it cannot avoid', () => {
  const nodes = listQuaternaryNodes(200);
  const scene = createScene(
    nodes,
    Array.from({ length: 12 }, (_, index) => ({
      fromNodeId: `n${22 + 2 * index}`,
      toNodeId: `n${199 - 9 * index}`,
    })),
  );
  const routes = listRoutes(scene);

  const lines = routes
    .map(({ curve }) => sampleCurve(curve))
    .flatMap(points =>
      listCrossedLabels(scene, points).reduce(
        (sections, rect) =>
          sections.flatMap(section => subtractRect(section, rect)),
        [points],
      ),
    );

  expect(lines.length).toBeGreaterThan(routes.length);
  expect(listCrossedIds(scene, lines)).toEqual([]);
});

it('reroutes only the relations that an edit reaches', () => {
  const scene = createScene(listFanNodes(30), [
    { fromNodeId: 'n3', toNodeId: 'n5' },
    { fromNodeId: 'n13', toNodeId: 'n15' },
  ]);
  const routes = listRoutes(scene);

  const { relations } = buildScene(
    writeTestRecord(scene.tree, 'nodes', { id: 'n4', text: 'A longer label' }),
    estimatedTextEngine,
  );

  expect(relations[0].getRoute()).not.toEqual(routes[0]);
  expect(relations[1].getRoute()).toBe(routes[1]);
});

it('moves a route with its surroundings, without a new search', () => {
  const scene = createScene(listQuaternaryNodes(85), [
    { fromNodeId: 'n25', toNodeId: 'n27' },
  ]);
  const [route] = listRoutes(scene);
  const computeRoute = jest.spyOn(routing, 'computeRoute');

  const editedScene = buildScene(
    writeTestRecord(scene.tree, 'nodes', { id: 'n60', text: 'a\nb\nc\nd' }),
    estimatedTextEngine,
  );

  const shift =
    editedScene.nodesById.get('n25').y - scene.nodesById.get('n25').y;
  expect(shift).not.toBe(0);
  expect(listRoutes(editedScene)[0].bounds.y).toBeCloseTo(
    route.bounds.y + shift,
  );
  expect(computeRoute).not.toHaveBeenCalled();
  computeRoute.mockRestore();
});

it('keeps only the routes that a new search finds, on a map with near and distant ends', () => {
  const random = createSeededRandom(1);
  let { tree } = createScene(
    listQuaternaryNodes(200),
    Array.from({ length: 40 }, (_, index) => ({
      fromNodeId: `n${5 * index}`,
      toNodeId: `n${index % 4 ? 5 * index + 3 : random.getInteger(200)}`,
      label: index % 3 ? '' : 'because',
    })),
  );
  for (let index = 0; index < 40; index++) {
    tree = applyRandomLayoutEdit(tree, random, `added${index}`);
    const relations = tree.relations.map(record => ({ ...record }));

    expect(listRoutes(buildScene(tree, estimatedTextEngine))).toEqual(
      listRoutes(buildScene({ ...tree, relations }, estimatedTextEngine)),
    );
  }
});
