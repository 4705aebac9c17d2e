import { BRANCH_STYLES, MAP_LAYOUTS } from '@abstract/records/constants';

import {
  createTestTree,
  listFanNodes,
  writeTestRecord,
} from '../../testing/createTestTree';
import {
  containsRect,
  getBoundingRect,
  inflateRect,
  rectsIntersect,
  translateRect,
} from '../geometry/rects';
import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { getSubtreeHull, MAX_SCALLOP_HEIGHT } from './boundaries';
import { buildScene } from './buildScene';
import { listControlParts } from './queries/findPartAt';

const createScene = tree => buildScene(tree, estimatedTextEngine);

describe.each(BRANCH_STYLES)('in branchStyle %s', branchStyle => {
  it.each(MAP_LAYOUTS)(
    'keeps other nodes out of a boundary in layout %s',
    layout => {
      const nodes = [
        ...listFanNodes(3),
        ...['n2', 'n3', 'n3', 'n3', 'n4'].map(parentId => ({
          text: 'Grandchild',
          parentId,
        })),
      ];
      nodes[3].hasBoundary = true;
      const scene = createScene(createTestTree({ nodes, layout, branchStyle }));
      const owner = scene.nodesById.get('n3');
      const bounds = inflateRect(
        translateRect(getBoundingRect(getSubtreeHull(owner.metrics)), owner),
        MAX_SCALLOP_HEIGHT,
      );
      const listIds = isMatch =>
        scene.nodes.filter(node => isMatch(bounds, node)).map(({ id }) => id);

      expect(listIds(containsRect)).toEqual(['n3', 'n6', 'n7', 'n8']);
      expect(listIds(rectsIntersect)).toEqual(listIds(containsRect));
      expect(containsRect(scene.bounds, bounds)).toBe(true);
    },
  );
});

it('renumbers unchanged siblings after a move', () => {
  const nodes = listFanNodes(3);
  nodes[1].hasNumberedChildren = true;
  const tree = createTestTree({ nodes });
  const listNumbers = ({ nodesById }) =>
    ['n2', 'n3', 'n4'].map(id => nodesById.get(id).metrics.box.parts[0].text);

  expect(listNumbers(createScene(tree))).toEqual(['1.', '2.', '3.']);
  expect(
    listNumbers(
      createScene(writeTestRecord(tree, 'nodes', { id: 'n4', order: 0 })),
    ),
  ).toEqual(['2.', '3.', '1.']);
});

it('draws a task count only on the nearest visible ancestor that has it', () => {
  const tree = createTestTree({
    nodes: [
      ...listFanNodes(1),
      { text: 'Task', parentId: 'n2', taskState: 'done' },
    ],
  });
  const listCounts = fields =>
    createScene(writeTestRecord(tree, 'nodes', fields)).nodes.flatMap(
      ({ id, metrics }) =>
        metrics.box.parts
          .filter(({ kind }) => kind === 'progress')
          .map(({ text }) => `${id} ${text}`),
    );

  expect(listCounts({ id: 'n1' })).toEqual(['n2 1/1']);
  expect(listCounts({ id: 'n1', collapsed: true })).toEqual(['n1 1/1']);
  expect(listCounts({ id: 'n2', taskState: 'open' })).toEqual([
    'n1 1/2',
    'n2 1/1',
  ]);
});

it('aligns the checkboxes of leftward siblings', () => {
  const tasks = ['A', 'A longer label'].map(text => ({
    text,
    parentId: 'n1',
    taskState: 'open',
  }));
  const { nodes } = createScene(
    createTestTree({ nodes: [...listFanNodes(0), ...tasks], layout: 'left' }),
  );
  const [first, second] = nodes.flatMap(listControlParts);
  expect(Math.abs(first.rect.x - second.rect.x)).toBeLessThan(1);
});
