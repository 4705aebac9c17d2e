import { MAP_LAYOUTS, MARKER_COLORS } from '@abstract/records/constants';
import { createId } from '@shared/lib/createId';

import { collapseNode } from '../model/commands/collapseCommands';
import {
  addDecoration,
  deleteDecorations,
  updateNote,
} from '../model/commands/decorationCommands';
import { addChildNode } from '../model/commands/insertNodes';
import { setMapStyle, setMapTitle } from '../model/commands/mapCommands';
import { moveNode } from '../model/commands/moveCommands';
import {
  deleteNode,
  setMarkerColor,
  setNodeText,
} from '../model/commands/nodeCommands';
import {
  addRelation,
  setRelationLabel,
} from '../model/commands/relationCommands';
import { redoEdit, undoEdit } from '../model/history/historyThunks';
import { setRandomField } from './setRandomField';

/** Edits the open map of `driver`. Each text comes from `createWord`. */
export function applyRandomEdit(
  driver,
  random,
  createWord,
  isKnownField = () => true,
) {
  const { pickItem, getInteger } = random;
  const { map, nodes, decorations, relations } = driver.getTree();
  const nodeId =
    driver.getState().openMap.draftElement?.id ?? pickItem(nodes).id;
  const otherNodeId = pickItem(nodes).id;
  const decorationId = pickItem(nodes.flatMap(node => node.decorations))?.id;
  const anchor = { id: createId(), nodeId, dx: getInteger(99), dy: 0 };
  // Too long for one sticky note.
  const createLongText = () =>
    `${createWord()} ${'- '.repeat(150)}${createWord()}`;

  const commandFactories = [
    () =>
      addChildNode({
        parentId: nodeId,
        nodeId: createId(),
        text: createWord(),
      }),
    () =>
      addChildNode({
        parentId: otherNodeId,
        nodeId: createId(),
        text: createWord(),
        index: 0,
      }),
    () => setNodeText(nodeId, createWord()),
    () => setNodeText(nodeId, createLongText()),
    () =>
      setNodeText(
        nodeId,
        `${driver.getDocument().nodes.get(nodeId)?.text} ${createWord()}`,
      ),
    () => setMarkerColor(nodeId, pickItem(MARKER_COLORS)),
    () => collapseNode(otherNodeId, getInteger(2) === 0),
    () => moveNode({ nodeId, parentId: otherNodeId }),
    () => deleteNode(otherNodeId),
    () =>
      addDecoration({
        ...anchor,
        kind: 'note',
        text: createWord(),
        color: 'pink',
      }),
    () =>
      addDecoration({
        ...anchor,
        kind: 'stroke',
        points: [0, 0, 5.5, 8],
        strokeTool: 'pen',
        color: 'ink',
      }),
    () => updateNote(decorationId, { text: createWord() }),
    () => deleteDecorations([decorationId]),
    () =>
      addRelation({
        id: createId(),
        fromNodeId: nodeId,
        toNodeId: otherNodeId,
        label: createWord(),
      }),
    () => setRelationLabel(pickItem(relations)?.id, createWord()),
    () => setMapStyle({ layout: pickItem(MAP_LAYOUTS) }),
    () => setMapTitle(createWord()),
    () =>
      addDecoration({
        ...anchor,
        kind: 'sticker',
        stickerId: 'star',
        color: 'ink',
      }),
    // Few records get most of these writes, so that devices often meet on one.
    ...[
      nodes.slice(0, 2).map(({ record }) => record),
      nodes.slice(0, 4).map(({ record }) => record),
      nodes.slice(1, 3).map(({ record }) => record),
      decorations.map(({ record }) => record),
      [map, ...relations],
    ].map(
      records => () =>
        setRandomField(
          pickItem(records) ?? map,
          random,
          createWord,
          isKnownField,
        ),
    ),
  ];
  if (getInteger(8) === 0) {
    driver.dispatch(pickItem([undoEdit, undoEdit, redoEdit])());
  } else {
    driver.runCommand(pickItem(commandFactories)());
  }
}
