import { BRANCH_STYLES } from '@abstract/records/constants';

import {
  createTestTree,
  listFanNodes,
  writeTestRecord,
} from '../../testing/createTestTree';
import { listHiddenTexts } from '../../testing/listHiddenTexts';
import { subtractPoints } from '../geometry/points';
import { containsRect, getRectCenter } from '../geometry/rects';
import { estimatedTextEngine } from '../text/estimatedTextEngine';
import { buildScene } from './buildScene';
import { getLabelRect } from './nodeGeometry';
import { hitTest } from './queries/hitTest';

const note = {
  kind: 'note',
  color: 'yellow',
  text: 'Note',
  nodeId: 'n3',
  dx: 0,
  dy: 70,
};
const sticker = {
  kind: 'sticker',
  stickerId: 'star',
  nodeId: 'n3',
  dx: 60,
  dy: 0,
};
const newSibling = { id: 'new', parentId: 'n1', order: 99, text: 'Sibling' };

const getBottom = ({ y, height }) => y + height;

describe.each(BRANCH_STYLES)('in style %s', branchStyle => {
  function editScene(records, collection, fields) {
    const tree = createTestTree({
      branchStyle,
      layout: 'right',
      nodes: listFanNodes(2),
      ...records,
    });
    const scene = buildScene(
      writeTestRecord(tree, collection, fields),
      estimatedTextEngine,
    );
    expect(listHiddenTexts(scene)).toEqual([]);
    return scene;
  }

  it('adds a sibling below the note of the last branch', () => {
    const { nodesById, decorations } = editScene(
      { decorations: [note] },
      'nodes',
      newSibling,
    );
    expect(nodesById.get('new').y).toBeGreaterThan(
      getBottom(decorations[0].bounds),
    );
  });

  it('keeps the offsets of decorations whose node gets another parent', () => {
    const nodes = listFanNodes(6);
    nodes[3].parentId = 'n0';
    const { decorations } = editScene(
      { nodes, decorations: [note, { ...sticker, dx: 10, dy: -50 }] },
      'nodes',
      { id: 'n3', parentId: 'n1' },
    );
    expect(
      decorations.map(({ position, node }) =>
        subtractPoints(position, getRectCenter(node)),
      ),
    ).toEqual([
      { x: 0, y: 70 },
      { x: 10, y: -50 },
    ]);
  });

  it('grows a note away from its own branch', () => {
    const [{ bounds, node }] = editScene(
      { decorations: [note] },
      'decorations',
      {
        id: 'd0',
        text: 'word '.repeat(40),
      },
    ).decorations;
    expect(bounds.y).toBeGreaterThan(getBottom(node));
  });

  it('moves a sticker ahead of a growing label', () => {
    const [{ position, node }] = editScene(
      { decorations: [sticker] },
      'nodes',
      {
        id: 'n3',
        text: 'A much longer label than before',
      },
    ).decorations;
    expect(position.x).toBeGreaterThan(node.x + node.width);
    expect(position.y).toBe(getRectCenter(node).y);
  });

  it('adds a sibling below a branch with a manual offset', () => {
    const nodes = listFanNodes(2);
    nodes[3].offsetY = 45;
    const { nodesById } = editScene({ nodes }, 'nodes', newSibling);
    expect(nodesById.get('new').y).toBeGreaterThan(
      getBottom(nodesById.get('n3')),
    );
  });

  it('separates notes that have the same anchor', () => {
    const { decorations } = editScene({ decorations: [note] }, 'decorations', {
      ...note,
      id: 'd1',
    });
    expect(decorations[1].bounds.y).toBeGreaterThan(
      getBottom(decorations[0].bounds),
    );
  });

  it.each([3e16, 1e17, 1e18, 1e300])('lays out equal notes at dx %d', dx => {
    const farNote = { ...note, dx };
    const tree = createTestTree({
      branchStyle,
      nodes: listFanNodes(2),
      decorations: [farNote, farNote, { ...farNote, nodeId: 'n2' }],
    });
    expect(buildScene(tree, estimatedTextEngine).nodes).toHaveLength(4);
  });

  it('puts an inline sticker before the label, inside the box', () => {
    const scene = editScene({}, 'decorations', {
      ...sticker,
      id: 'd0',
      isInline: true,
    });
    const [{ bounds, position, node }] = scene.decorations;
    expect(containsRect(node, bounds)).toBe(true);
    expect(bounds.x + bounds.width).toBeLessThan(getLabelRect(node).x);
    expect(hitTest(scene, position, 8).id).toBe('d0');
  });
});

it('moves branches off each of the many notes of one node', () => {
  const tree = createTestTree({
    branchStyle: 'marker',
    layout: 'right',
    nodes: listFanNodes(30),
    decorations: Array.from({ length: 40 }, (_, index) => ({
      kind: 'note',
      color: 'yellow',
      text: 'Note',
      nodeId: 'n1',
      dx: 120 * (index % 4) - 120,
      dy: 150 * Math.floor(index / 4) - 700,
    })),
  });

  const scene = buildScene(tree, estimatedTextEngine);

  expect(
    scene.nodes.filter(({ displacement }) => displacement.y !== 0).length,
  ).toBeGreaterThan(4);
  expect(listHiddenTexts(scene)).toEqual([]);
});
