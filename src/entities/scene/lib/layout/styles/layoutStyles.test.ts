import { createTestTree, listFanNodes } from '../../../testing/createTestTree';
import { estimatedTextEngine } from '../../text/estimatedTextEngine';
import { buildScene } from '../buildScene';
import { getInputPort } from '../nodeGeometry';

const createScene = (branchStyle, layout, nodes) =>
  buildScene(
    createTestTree({ branchStyle, layout, nodes }),
    estimatedTextEngine,
  );

/** Node `n<i + 1>` is a child of `n<parentIndexes[i]>`. */
const listNodes = parentIndexes => [
  { text: 'Root' },
  ...parentIndexes.map((parentIndex, index) => ({
    text: `Topic ${index}`,
    parentId: `n${parentIndex}`,
    side: index % 2 ? 'L' : 'R',
  })),
];

describe('a map without branchStyle', () => {
  it.each([
    [
      'balanced',
      '-61,-47 134,-100 288,-147 403,-163 403,-127 288,-84 288,-39 -223,-34 -345,-27 134,31',
    ],
    [
      'right',
      '-61,-47 140,-138 294,-185 409,-201 409,-165 294,-122 294,-77 140,-7 286,0 140,70',
    ],
    [
      'left',
      '-61,-47 -238,-138 -368,-185 -473,-201 -473,-165 -368,-122 -368,-77 -238,-7 -360,0 -238,70',
    ],
    [
      'down',
      '-61,-47 -246,136 -349,234 -384,305 -304,305 -217,234 -120,234 2,136 14,218 148,136',
    ],
  ])(
    'has the positions of format 1 in layout %s',
    (layout, expectedPositions) => {
      const { nodes } = createScene(
        undefined,
        layout,
        listNodes([0, 0, 0, 1, 1, 1, 4, 4, 2]),
      );
      expect(nodes.map(({ x, y }) => `${x},${y}`).join(' ')).toBe(
        expectedPositions,
      );
    },
  );
});

describe('style marker', () => {
  it('packs a leaf beside the descendants of its sibling', () => {
    const { nodesById } = createScene(
      'marker',
      'right',
      listNodes([0, 1, 1, 2, 4, 4, 4, 4, 4, 4]),
    );
    expect(nodesById.get('n3').y).toBeLessThan(nodesById.get('n10').y);
  });

  it('starts the outer major branches nearer to the root', () => {
    const [first, second, middle, , last] = createScene(
      'marker',
      'right',
      listNodes([0, 0, 0, 0, 0]),
    ).root.children;
    expect(first.x).toBeLessThan(second.x);
    expect(second.x).toBeLessThan(middle.x);
    expect(last.x).toBeLessThan(middle.x);
  });

  it('lowers an only child', () => {
    const [, parent, child] = createScene(
      'marker',
      'left',
      listFanNodes(1),
    ).nodes;
    expect(getInputPort(child).y - getInputPort(parent).y).toBe(15);
  });

  it('stacks leaves in layout down, so that 70 topics fit a phone at zoom 0.25', () => {
    const parentIndexes = Array.from({ length: 70 }, (_, index) =>
      index < 7 ? 0 : 1 + (index % 7),
    );
    const { bounds, nodesById } = createScene(
      'marker',
      'down',
      listNodes(parentIndexes),
    );
    expect(new Set(nodesById.get('n1').children.map(({ x }) => x)).size).toBe(
      1,
    );
    expect(bounds.width * 0.25).toBeLessThan(370);
  });

  it('reduces the font size of the root as its text grows', () => {
    const [shortSize, wordSize, longSize] = [
      'Cell Biology',
      'Photosynthesis',
      'word '.repeat(40),
    ].map(
      text => createScene('marker', 'balanced', [{ text }]).root.style.fontSize,
    );
    expect(wordSize).toBeLessThan(shortSize);
    expect(longSize).toBeLessThan(wordSize);
  });
});
