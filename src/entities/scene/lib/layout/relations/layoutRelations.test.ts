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
  const nodes = Array.from({ length: 200 }, (_, index) => ({
    text: 'word '.repeat(1 + (index % 5)),
    parentId: index ? `n${Math.floor((index - 1) / 4)}` : null,
  }));
  const scene = createScene(
    nodes,
    Array.from({ length: 12 }, (_, index) => ({
      fromNodeId: `n${22 + 2 * index}`,
      toNodeId: `n${199 - 9 * index}`,
    })),
  );
  const routes = scene.relations.map(({ getRoute }) => getRoute());

  const lines = routes.flatMap(({ curve, crossedLabels }) =>
    crossedLabels.reduce(
      (sections, rect) =>
        sections.flatMap(section => subtractRect(section, rect)),
      [sampleCurve(curve)],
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
  const routes = scene.relations.map(({ getRoute }) => getRoute());

  const { relations } = buildScene(
    writeTestRecord(scene.tree, 'nodes', { id: 'n4', text: 'A longer label' }),
    estimatedTextEngine,
  );

  expect(relations[0].getRoute()).not.toEqual(routes[0]);
  expect(relations[1].getRoute()).toBe(routes[1]);
});
