import { writeTestRecord } from './createTestTree';

/** Returns `tree` after one random edit. A new record gets `newId`. */
export function applyRandomLayoutEdit(tree, { getInteger, pickItem }, newId) {
  const getOffset = limit => getInteger(2 * limit) - limit;
  const createText = () =>
    'word '.repeat(getInteger(pickItem([4, 4, 4, 40]))).trim();
  const { id, record } = pickItem(tree.nodes.slice(1));
  const otherId = pickItem(tree.nodes).id;
  const decoration = pickItem(tree.decorations)?.record;
  const anchor = { nodeId: otherId, dx: getOffset(160), dy: getOffset(120) };
  const side = pickItem(['L', 'R']);
  const insertion = [
    'nodes',
    {
      id: newId,
      parentId: pickItem([otherId, record.parentId]),
      order: getInteger(50),
      side,
      text: createText(),
    },
  ];
  const [collection, fields] = pickItem([
    insertion,
    insertion,
    insertion,
    ['nodes', { id: otherId, text: createText() }],
    ['nodes', { id, parentId: otherId, side }],
    ['nodes', { id, collapsed: getInteger(3) === 0 }],
    ['nodes', { id, offsetX: getOffset(200), offsetY: getOffset(90) }],
    [
      'decorations',
      {
        id: newId,
        kind: 'note',
        color: 'yellow',
        text: createText(),
        ...anchor,
      },
    ],
    [
      'decorations',
      {
        id: newId,
        kind: 'sticker',
        stickerId: 'star',
        isInline: getInteger(3) === 0,
        ...anchor,
      },
    ],
    [
      'relations',
      {
        id: newId,
        fromNodeId: id,
        toNodeId: otherId,
        label: pickItem(['', 'because']),
      },
    ],
    decoration ? ['decorations', { id: decoration.id, ...anchor }] : insertion,
    tree.nodes.length > 8
      ? ['nodes', { id, deletedAt: '2027-01-02T00:00:00.000Z' }]
      : insertion,
  ]);
  return writeTestRecord(tree, collection, fields);
}
