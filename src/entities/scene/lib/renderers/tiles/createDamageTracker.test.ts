import { createDamageTracker } from './createDamageTracker';
import { listGridPoints } from './gridRects';

const BLOCK = { x: -2, y: 0, width: 6, height: 1 };

const createDrawable = (key, x) => ({
  key,
  position: { x, y: 2 },
  bounds: { x, y: 2, width: 6, height: 6 },
});
const first = createDrawable('first', -13);
const second = createDrawable('second', -8);

function listChangedCells(tracker, drawables, paper = null) {
  const content = { paper, drawables };
  return tracker.recordContent(BLOCK, () => content, content);
}

const listChangedColumns = (...parameters) =>
  listChangedCells(...parameters).map(({ x }) => x);

describe('createDamageTracker', () => {
  it.each([
    ['equal content', [{ ...first }, second], []],
    ['a new key', [first, createDrawable('edited', -8)], [-1]],
    ['a move', [first, createDrawable('second', 21)], [-1, 2]],
    ['a move within a cell', [first, createDrawable('second', -7)], [-1]],
    ['a removal', [second], [-2, -1]],
    ['another drawing order', [second, first], [-1]],
  ])('finds the cells changed by %s', (_title, drawables, expectedColumns) => {
    const tracker = createDamageTracker(10);
    expect(listChangedColumns(tracker, [first, second])).toEqual([-2, -1]);
    expect(listChangedColumns(tracker, drawables)).toEqual(expectedColumns);
  });

  it.each([
    ['a new key', [first, createDrawable('edited', -8)], [-8, -2]],
    ['a move', [first, createDrawable('second', -7)], [-8, -1]],
    ['a removal', [first], [-8, -2]],
    ['a duplicate', [first, second, second], [-8, -2]],
    ['another drawing order', [second, first], [-13, -7]],
  ])(
    'limits the damage of %s to the drawables involved',
    (_title, drawables, [left, right]) => {
      const tracker = createDamageTracker(10);
      listChangedCells(tracker, [first, second]);
      expect(listChangedCells(tracker, drawables)).toMatchObject([
        { x: -1, damage: { x: left, y: 2, width: right - left, height: 6 } },
      ]);
    },
  );

  it('changes every cell with the paper', () => {
    const tracker = createDamageTracker(10);
    listChangedColumns(tracker, [first], { type: 'grid' });
    const cells = listChangedCells(tracker, [first], { type: 'dot' });
    expect(cells.map(({ damage }) => damage)).toEqual(
      Array(6).fill({ x: -20, y: 0, width: 60, height: 10 }),
    );
  });

  it('checks a cell again after its source changes or it is evicted', () => {
    const tracker = createDamageTracker(10);
    const source = () => ({ paper: null, drawables: [first] });
    tracker.recordContent(BLOCK, source, source());
    const listUncheckedCells = cellSource =>
      listGridPoints(BLOCK).filter(
        cell => !tracker.isChecked(cell, cellSource),
      );
    expect(listUncheckedCells(() => source())).toHaveLength(6);

    tracker.retainCells({ ...BLOCK, x: -1 });

    expect(listUncheckedCells(source)).toEqual([{ x: -2, y: 0 }]);
    expect(listChangedColumns(tracker, [first])).toEqual([-2]);
  });
});
