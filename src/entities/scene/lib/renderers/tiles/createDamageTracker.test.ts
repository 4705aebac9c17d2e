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

function listChangedColumns(tracker, drawables, paper = null) {
  const content = { paper, drawables };
  return tracker.recordContent(BLOCK, () => content, content).map(({ x }) => x);
}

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

  it('changes every cell with the paper', () => {
    const tracker = createDamageTracker(10);
    listChangedColumns(tracker, [first], { type: 'grid' });
    expect(listChangedColumns(tracker, [first], { type: 'dot' })).toHaveLength(
      6,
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
