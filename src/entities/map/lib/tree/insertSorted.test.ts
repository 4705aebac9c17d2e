import fc from 'fast-check';

import { insertSorted } from './insertSorted';

const compareNumbers = (first, second) => first - second;
const itemsArbitrary = fc.array(fc.nat(20));

it('merges unsorted newItems without shifting sortedItems', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (items, newItems) => {
      const sortedItems = Object.freeze([...items].sort(compareNumbers));
      expect(insertSorted(sortedItems, [...newItems], compareNumbers)).toEqual(
        [...items, ...newItems].sort(compareNumbers),
      );
    }),
    { seed: 1 },
  );
});
