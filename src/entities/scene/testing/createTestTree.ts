import { buildTree } from '../../map/lib/buildTree';
import { DEFAULT_NODE_FIELDS } from '../../map/lib/defaultNodeFields';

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

/** Builds a tree from partial records. The default ids are `n0`, `d0`, `r0` and so on. */
export function createTestTree({
  nodes,
  decorations = [],
  relations = [],
  ...style
}) {
  return buildTree({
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
