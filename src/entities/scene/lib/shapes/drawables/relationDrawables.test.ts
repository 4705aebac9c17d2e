import {
  createTestTree,
  listFanNodes,
  writeTestRecord,
} from '../../../testing/createTestTree';
import { addVector, unpackPoints } from '../../geometry/points';
import { getDistanceToRect, inflateRect } from '../../geometry/rects';
import { buildScene } from '../../layout/buildScene';
import { getLabelRect } from '../../layout/nodeGeometry';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { listRelationDrawables } from './relationDrawables';

/** The relation runs straight down through 80 labels. */
const tree = createTestTree({
  branchStyle: 'marker',
  layout: 'right',
  nodes: listFanNodes(82),
  relations: [{ fromNodeId: 'n2', toNodeId: 'n83', controlOffsetX: 0 }],
});

function listSections(source, region = null) {
  const scene = buildScene(source, estimatedTextEngine);
  return listRelationDrawables(
    scene,
    scene.relations[0],
    region ?? scene.bounds,
    false,
  );
}

it('draws no section of a long relation inside a label', () => {
  const points = listSections(tree).flatMap(({ position, createShapes }) =>
    createShapes()
      .foreground.flatMap(({ path }) => unpackPoints(path[0].splines[0]))
      .map(point => addVector(point, position)),
  );
  const labelRects = buildScene(tree, estimatedTextEngine)
    .nodes.slice(3, -1)
    .map(getLabelRect);

  expect(points.length).toBeGreaterThan(labelRects.length);
  expect(
    points.filter(point =>
      labelRects.some(rect => getDistanceToRect(point, rect) === 0),
    ),
  ).toEqual([]);
});

it('lists only the sections in a region, and changes only the one at an edited label', () => {
  const node = buildScene(tree, estimatedTextEngine).nodesById.get('n32');
  const keys = listSections(tree).map(({ key }) => key);

  const editedTree = writeTestRecord(tree, 'nodes', {
    id: node.id,
    text: 'A longer leaf',
  });

  expect(keys.length).toBeGreaterThan(4);
  expect(listSections(tree, inflateRect(node, 1))).toHaveLength(1);
  expect(
    listSections(editedTree).filter(({ key }) => !keys.includes(key)),
  ).toHaveLength(1);
});
