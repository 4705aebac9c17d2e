import { createCommandHarness } from '../testing/createCommandHarness';
import { estimateNoteOffset } from './estimateNoteOffset';

const { getNode } = createCommandHarness('Root(Right(Child) Left)');

it.each([
  ['Root', 'balanced', [0, -1]],
  ['Right', 'balanced', [1, 0]],
  ['Left', 'balanced', [-1, 0]],
  ['Left', 'right', [1, 0]],
  ['Right', 'left', [-1, 0]],
  ['Right', 'down', [0, 1]],
])(
  'places a note on %s outward in layout %s',
  (text, layout, expectedSigns) => {
    const { dx, dy } = estimateNoteOffset(getNode(text), layout);

    expect([dx, dy].map(Math.sign)).toEqual(expectedSigns);
  },
);

it('places a note beyond descendants and earlier notes', () => {
  const node = getNode('Right');
  const offset = estimateNoteOffset(node, 'right');

  expect(
    estimateNoteOffset({ ...node, children: [], decorations: [] }, 'right').dx,
  ).toBeLessThan(offset.dx);
  expect(
    estimateNoteOffset(
      { ...node, children: node.children, decorations: [offset] },
      'right',
    ).dx,
  ).toBe(offset.dx + 200);
});
