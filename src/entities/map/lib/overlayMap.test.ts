import fc from 'fast-check';

import { listChangedKeys, setEntries } from './overlayMap';

const KEYS = [...'abcdefghijklmnopqrstuvwxyz'];
const batchesArbitrary = fc.array(
  fc.array(fc.constantFrom(...KEYS), { maxLength: 3 }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

/** Pairs each version with a plain `Map` of the same entries. */
function createVersions(batches) {
  let map = new Map();
  let expected = new Map();
  return batches.map((keys, index) => {
    const entries = new Map(keys.map(key => [key, { key, index }]));
    map = setEntries(map, entries);
    expected = new Map([...expected, ...entries]);
    return { map, expected };
  });
}

function describeMap(map) {
  const visitedEntries = [];
  map.forEach((value, key) => visitedEntries.push([key, value]));
  return [
    map.size,
    visitedEntries,
    [...map],
    [...map.keys()],
    [...map.values()],
    KEYS.map(key => [map.has(key), map.get(key)]),
  ];
}

it('reads like a copied Map in every version', () => {
  fc.assert(
    fc.property(batchesArbitrary, batches => {
      for (const { map, expected } of createVersions(batches)) {
        expect(describeMap(map)).toEqual(describeMap(expected));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('lists the changed keys between any two versions', () => {
  fc.assert(
    fc.property(batchesArbitrary, fc.nat(), (batches, index) => {
      const versions = createVersions(batches);
      const previous = versions[index % versions.length];
      for (const { map, expected } of versions) {
        expect(listChangedKeys(previous.map, map).sort()).toEqual(
          KEYS.filter(key => previous.expected.get(key) !== expected.get(key)),
        );
      }
    }),
    { seed: 1 },
  );
});
