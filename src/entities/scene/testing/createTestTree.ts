import { getTree } from '../../map/lib/buildTree';
import { DEFAULT_NODE_FIELDS } from '../../map/lib/defaultNodeFields';
import { applyRecordEntries } from '../../map/lib/mapDocument';

const metadata = {
  mapId: 'map',
  updatedAt: '2027-01-01T00:00:00.000Z',
  updatedBy: 'device',
  deletedAt: null,
};

function indexRecords(records, idPrefix, defaults = {}) {
  return new Map(
    records.map((fields, index) => {
      const record = {
        ...metadata,
        ...defaults,
        id: `${idPrefix}${index}`,
        ...fields,
      };
      return [record.id, record];
    }),
  );
}

const documentsByTree = new WeakMap();

function linkDocument(document) {
  const tree = getTree(document);
  documentsByTree.set(tree, document);
  return tree;
}

/** Builds a tree from partial records. The default ids are `n0`, `d0`, `r0` and so on. */
export function createTestTree({
  nodes,
  decorations = [],
  relations = [],
  ...style
}) {
  return linkDocument({
    map: {
      ...metadata,
      id: 'map',
      title: 'Test map',
      layout: 'balanced',
      wobble: 50,
      font: 'patrickHand',
      paperType: 'grid',
      paperColor: 'cream',
      ...style,
    },
    nodes: indexRecords(
      nodes.map((node, order) => ({ order, ...node })),
      'n',
      DEFAULT_NODE_FIELDS,
    ),
    decorations: indexRecords(decorations, 'd'),
    relations: indexRecords(relations, 'r'),
  });
}

/** Derives a tree from a test tree. A new `id` in `fields` adds a sibling. */
export function editTestTree(tree, nodeIndex, fields, layout = null) {
  const { map, nodes } = tree;
  return linkDocument(
    applyRecordEntries(documentsByTree.get(tree), [
      { collection: 'maps', record: { ...map, layout: layout ?? map.layout } },
      {
        collection: 'nodes',
        record: { ...nodes[nodeIndex].record, ...fields },
      },
    ]),
  );
}

/** Returns a root, its child `n1`, and `leafCount` children of `n1` from `n2` on. */
export function listFanNodes(leafCount: number) {
  return [
    { text: 'Root' },
    { text: 'Major', parentId: 'n0', markerColor: 'red' },
    ...Array.from({ length: leafCount }, (_, index) => ({
      text: `Leaf ${index}`,
      parentId: 'n1',
    })),
  ];
}

/** Derives a tree in which the record with `fields.id` is changed or added. */
export function writeTestRecord(tree, collection, fields) {
  const document = documentsByTree.get(tree);
  const previous =
    collection === 'maps' ? document.map : document[collection].get(fields.id);
  const defaults = collection === 'nodes' ? DEFAULT_NODE_FIELDS : {};
  const record = { ...metadata, ...defaults, ...previous, ...fields };
  return linkDocument(applyRecordEntries(document, [{ collection, record }]));
}
