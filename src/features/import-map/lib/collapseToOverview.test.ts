import { getTree } from '@entities/map/lib/buildTree';

import { createImportHarness } from '../testing/createImportHarness';

const listLines = ([childCount, ...deeperCounts], indent = '') =>
  Array.from({ length: childCount ?? 0 }, (_, index) => [
    `${indent}- Topic ${index}`,
    ...listLines(deeperCounts, `${indent}  `),
  ]).flat();

it.each([
  [[4, 3, 3], []],
  [[1, 10, 10], []],
  [[8, 4, 6], [2]],
  [[6, 1, 5, 6], [3]],
  [[8, 40], [1]],
])(
  'imports an outline with child counts %j collapsed at depths %j',
  async (childCounts, expectedDepths) => {
    const lines = listLines(childCounts);
    const { importFile } = await createImportHarness();

    const { documents } = await importFile(
      'Large.md',
      `# Root\n${lines.join('\n')}`,
    );

    const { nodes } = getTree(documents[0]);
    const collapsedNodes = nodes.filter(({ record }) => record.collapsed);
    expect(nodes).toHaveLength(lines.length + 1);
    expect([...new Set(collapsedNodes.map(({ depth }) => depth))]).toEqual(
      expectedDepths,
    );
  },
);
