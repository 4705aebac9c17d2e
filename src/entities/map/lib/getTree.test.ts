import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';

import { MAX_NODE_COUNT } from '@abstract/records/limits';

import { describeTree } from '../testing/describeTree';
import {
  createTestDocument,
  generateDocument,
} from '../testing/generateDocument';
import { buildTree, getTree } from './buildTree';
import { DEFAULT_NODE_FIELDS } from './defaultNodeFields';
import {
  applyRecordEntries,
  assembleDocument,
  listContentEntries,
} from './mapDocument';
import { shareRecords } from './shareRecords';

const map = { ...createTestDocument().map, id: 'map' };
const NODE_IDS = [...'abcdefgh', map.id];
const MAX_COLLECTION_COUNT = 500;

const nodeIdArbitrary = fc.constantFrom(...NODE_IDS);
const createEntryArbitrary = (collection, fields) =>
  fc.record({
    collection: fc.constant(collection),
    record: fc.record({
      id: nodeIdArbitrary,
      updatedAt: fc.nat(3).map(time => new Date(time).toISOString()),
      updatedBy: fc.constant('device'),
      deletedAt: fc.constantFrom(null, null, null, map.createdAt),
      ...fields,
    }),
  });
const entryArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: createEntryArbitrary('nodes', {
      parentId: fc.option(nodeIdArbitrary),
      order: fc.nat(2),
      collapsed: fc.boolean(),
      markerColor: fc.constantFrom(null, 'red', 'sky'),
      side: fc.constantFrom(null, 'L', 'R'),
    }),
  },
  createEntryArbitrary('decorations', { nodeId: nodeIdArbitrary }),
  createEntryArbitrary('relations', {
    fromNodeId: nodeIdArbitrary,
    toNodeId: nodeIdArbitrary,
  }),
  fc.string().map(title => ({ collection: 'maps', record: { ...map, title } })),
);

const setText = (document, { record }, text) =>
  applyRecordEntries(document, [
    { collection: 'nodes', record: { ...record, text } },
  ]);

function purgeRecords(document, purgedId) {
  const entries = listContentEntries(document).filter(
    ({ record }) => record.id !== purgedId,
  );
  return shareRecords(document, assembleDocument(document.map, entries));
}

/**
 * Collects repeatedly, because a concurrent V8 compilation retains the closure
 * that it optimizes, and so a tree, until it finishes.
 */
async function countRetainedTargets(references) {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  let retainedCount = references.length;
  for (
    let count = 0;
    retainedCount > 0 && count < MAX_COLLECTION_COUNT;
    count++
  ) {
    // A WeakRef keeps its target until the current task ends.
    await new Promise(resolve => setTimeout(resolve));
    collectGarbage();
    retainedCount = references.filter(reference => reference.deref()).length;
  }
  return retainedCount;
}

it('derives the result of buildTree through orphans, cycles, root changes and purges', () => {
  const stepArbitrary = fc.oneof(
    { weight: 9, arbitrary: fc.array(entryArbitrary, { maxLength: 3 }) },
    nodeIdArbitrary,
  );
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      steps => {
        let document = assembleDocument(map, []);
        const versions = steps.map(step => {
          document = Array.isArray(step)
            ? applyRecordEntries(document, step)
            : purgeRecords(document, step);
          const expected = describeTree(buildTree(document), NODE_IDS);
          return { tree: getTree(document), expected };
        });
        for (const { tree, expected } of versions) {
          expect(describeTree(tree, NODE_IDS)).toEqual(expected);
        }
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});

it('replaces only the subtrees of an edited node and its ancestors', () => {
  const document = generateDocument({ nodeCount: 200 });
  const { nodes } = getTree(document);
  const subtrees = new Set(nodes.map(node => node.subtree));
  const editedTree = getTree(setText(document, nodes[100], 'New'));
  expect(
    editedTree.nodes.filter(node => !subtrees.has(node.subtree)),
  ).toHaveLength(nodes[100].depth + 1);
});

it('edits the end of a chain of MAX_NODE_COUNT nodes without a stack overflow', () => {
  const entries = Array.from({ length: MAX_NODE_COUNT }, (_, index) => ({
    collection: 'nodes',
    record: {
      ...DEFAULT_NODE_FIELDS,
      id: `n${index}`,
      parentId: index === 0 ? null : `n${index - 1}`,
      deletedAt: null,
    },
  }));
  const document = assembleDocument(map, entries);
  const leaf = getTree(document).nodes.at(-1);
  const { depth, record } = getTree(
    setText(document, leaf, 'New'),
  ).nodesById.get(leaf.id);
  expect([depth, record.text]).toEqual([MAX_NODE_COUNT - 1, 'New']);
});

it('retains no earlier document or tree', async () => {
  let document = generateDocument({ nodeCount: 50 });
  const references = Array.from({ length: 20 }, (_, index) => {
    const tree = getTree(document);
    const targets = [document, tree, tree.root, tree.root.subtree];
    document = setText(document, tree.nodes[index], 'New');
    return targets.map(target => new WeakRef(target));
  }).flat();
  const lastTree = getTree(document);

  expect(await countRetainedTargets(references)).toBe(0);
  expect(getTree(document)).toBe(lastTree);
});
