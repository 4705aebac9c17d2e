import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { createCommandHarness } from '@entities/map/testing/createCommandHarness';
import { findRow } from '@features/edit-outline/lib/findRow';

import { createRowLayout } from './createRowLayout';
import { MIN_ROW_HEIGHT } from './rowMetrics';

const { execute, getId, getTree } = createCommandHarness(
  'Root(A(A1 A2) B(Hidden) C)',
);
execute(collapseNode(getId('B'), true));
const { contentHeight, getRowOffset, findRowIndex } = createRowLayout(
  getTree(),
  new Map([
    [getId('B'), MIN_ROW_HEIGHT + 5],
    [getId('Hidden'), 500],
    ['deleted', 500],
    [getId('A1'), MIN_ROW_HEIGHT + 20],
  ]),
);
const expectedOffsets = [0, 0, 0, 20, 20, 25, 25].map(
  (extraHeight, rowIndex) => rowIndex * MIN_ROW_HEIGHT + extraHeight,
);

it('has one row for each visible node', () => {
  expect(
    [-1, 0, 1, 2, 3, 4, 5, 6].map(
      rowIndex => findRow(getTree().root, rowIndex)?.record.text,
    ),
  ).toEqual([undefined, 'Root', 'A', 'A1', 'A2', 'B', 'C', undefined]);
});

it('adds the measured heights of visible rows only', () => {
  expect([...expectedOffsets.keys()].map(getRowOffset)).toEqual(
    expectedOffsets,
  );
  expect(contentHeight).toBe(expectedOffsets.at(-1));
});

it('finds the row on each side of a row boundary', () => {
  expect(expectedOffsets.map(findRowIndex)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(expectedOffsets.map(offset => findRowIndex(offset - 1))).toEqual([
    0, 0, 1, 2, 3, 4, 5,
  ]);
});
