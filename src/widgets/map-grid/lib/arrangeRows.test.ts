import { arrangeRows } from './arrangeRows';

it.each([
  [1, 1, '1 | 1 | 1 | 1 | 1'],
  [2, 2, '2 | 2 | 1 1 | 1'],
  [3, 3, '1.5 1.5 | 2 1 | 1'],
  [4, 1, '2 1 1 | 1 1'],
  [4, 0, '1 1 1 1 | 1'],
])(
  'fills %d columns with %d pinned maps',
  (columnCount, pinnedCount, expected) => {
    const summaries = [0, 1, 2, 3, 4].map(index => ({
      map: { isPinned: index < pinnedCount },
    }));
    const rows = arrangeRows(summaries, {
      columnCount,
      rowHeight: 10,
      fullWidthRowHeight: 15,
    });

    expect(
      rows
        .map(({ cells }) => cells.map(({ span }) => span).join(' '))
        .join(' | '),
    ).toBe(expected);
    expect(rows[1].offset).toBe(columnCount > 2 ? 10 : 15);
  },
);
