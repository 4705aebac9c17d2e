const TIMESTAMP = '2030-01-01T00:00:00.000Z';

const metadata = {
  id: 'record',
  updatedAt: TIMESTAMP,
  updatedBy: 'device-m',
  deletedAt: null,
};
const anchor = { ...metadata, mapId: 'map', nodeId: 'node', dx: 1.5, dy: -2 };

/** One valid record of every kind, with its collection. */
export const testRecords = {
  map: {
    collection: 'maps',
    record: {
      ...metadata,
      title: 'Trip',
      layout: 'balanced',
      wobble: 50,
      font: 'caveat',
      paperType: 'grid',
      paperColor: 'cream',
      createdAt: TIMESTAMP,
      rev: 1,
      purgeRequestedAt: null,
    },
  },
  node: {
    collection: 'nodes',
    record: {
      ...metadata,
      mapId: 'map',
      parentId: null,
      order: 0.5,
      text: 'Visa',
      markerColor: null,
      side: null,
      collapsed: false,
      offsetX: 0,
      offsetY: 0,
    },
  },
  note: {
    collection: 'decorations',
    record: { ...anchor, kind: 'note', text: 'Apply', color: 'yellow' },
  },
  sticker: {
    collection: 'decorations',
    record: { ...anchor, kind: 'sticker', stickerId: 'star', color: 'ink' },
  },
  stroke: {
    collection: 'decorations',
    record: {
      ...anchor,
      kind: 'stroke',
      points: [0, 0, 4.5, 8],
      strokeTool: 'pen',
      color: 'red',
    },
  },
  relation: {
    collection: 'relations',
    record: { ...metadata, mapId: 'map', fromNodeId: 'a', toNodeId: 'b' },
  },
};
