import fc from 'fast-check';

import { getGridKey, listGridPoints } from './gridRects';
import { partitionCells } from './partitionCells';

const indexArbitrary = fc.integer({ min: -12, max: 12 });

describe('partitionCells', () => {
  it('covers each cell exactly once, within maxCellCount', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.record({ x: indexArbitrary, y: indexArbitrary }), {
          selector: getGridKey,
          size: 'large',
        }),
        fc.integer({ min: 1, max: 100 }),
        (cells, maxCellCount) => {
          const blocks = partitionCells(cells, maxCellCount).map(
            listGridPoints,
          );
          const coveredKeys = new Set(blocks.flat().map(getGridKey));
          expect(coveredKeys.size).toBe(blocks.flat().length);
          expect(
            cells.filter(cell => !coveredKeys.has(getGridKey(cell))),
          ).toEqual([]);
          expect(blocks.filter(block => block.length > maxCellCount)).toEqual(
            [],
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('keeps a screen in one block, but not the two edges that a pan exposes', () => {
    const screen = { x: -3, y: 5, width: 20, height: 13 };
    const cells = listGridPoints(screen);
    const edgeCells = cells.filter(({ x, y }) => x === -3 || y === 5);
    expect(partitionCells(cells, Infinity)).toEqual([screen]);
    expect(
      partitionCells(edgeCells, Infinity).flatMap(listGridPoints).length,
    ).toBeLessThan(2 * edgeCells.length);
  });
});
