import fc from 'fast-check';

import { BRANCH_STYLES, MAP_LAYOUTS } from '@abstract/records/constants';

import { createTestTree } from './createTestTree';

const nodeArbitrary = fc.record({
  // Small indexes make parents with many children.
  parentIndex: fc.oneof(fc.nat(2), fc.nat()),
  text: fc.oneof(
    { weight: 9, arbitrary: fc.string() },
    { weight: 1, arbitrary: fc.string({ maxLength: 500, size: 'max' }) },
  ),
  side: fc.constantFrom('L', 'R'),
  markerColor: fc.constantFrom(null, 'red'),
  collapsed: fc.nat(9).map(value => value === 9),
});

export const treeArbitrary = fc
  .record({
    layout: fc.constantFrom(...MAP_LAYOUTS),
    branchStyle: fc.constantFrom(...BRANCH_STYLES),
    wobble: fc.nat(100),
    nodes: fc.array(nodeArbitrary, {
      minLength: 1,
      maxLength: 90,
      size: 'max',
    }),
  })
  .map(({ nodes, ...style }) =>
    createTestTree({
      ...style,
      nodes: nodes.map(({ parentIndex, ...node }, index) => ({
        ...node,
        parentId: index === 0 ? null : `n${parentIndex % index}`,
      })),
    }),
  );
