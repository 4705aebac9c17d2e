import { createId } from '@shared/lib/createId';

import { listRecordEntries } from '../lib/mapDocument';
import { addChildNode } from '../model/commands/insertNodes';
import { setNodeText } from '../model/commands/nodeCommands';
import { selectDocument, selectTree } from '../model/documentSlice';
import { executeCommand } from '../model/executeCommand';
import {
  selectDeletedMaps,
  selectMapSummaries,
  selectSaveStatus,
} from '../model/librarySlice';
import { createMap, openMap } from '../model/openMapThunks';
import { parseNotation } from './createCommandHarness';

/** `Root(A[note] B(B1))`: children in parentheses, sticky notes in brackets. */
function formatNode({ record, decorations, children }) {
  const notes = decorations.flatMap(({ text }) => (text ? `[${text}]` : []));
  const childList = children.map(formatNode).join(' ');
  return record.text + notes.join('') + (childList && `(${childList})`);
}

/** Reads and edits maps through the store that `getStore` returns. */
export function createMapDriver(getStore) {
  const dispatch = action => getStore().dispatch(action);
  const getState = () => getStore().getState();
  const getTree = () => selectTree(getState());
  const getId = text =>
    getTree().nodes.find(node => node.record.text === text).id;
  const runCommand = command => dispatch(executeCommand(command));
  return {
    dispatch,
    getState,
    getTree,
    getId,
    runCommand,
    getDocument: () => selectDocument(getState()),
    getRecords: () =>
      Object.fromEntries(
        listRecordEntries(selectDocument(getState())).map(({ record }) => [
          record.id,
          record,
        ]),
      ),
    getNotation: () => formatNode(getTree().root),
    getSaveStatus: () => selectSaveStatus(getState()),
    listTitles: () =>
      selectMapSummaries(getState())
        .map(({ title }) => title)
        .sort(),
    listDeletedTitles: () =>
      selectDeletedMaps(getState())
        .map(({ title }) => title)
        .sort(),
    createMap: (notation, style?) =>
      dispatch(createMap({ root: parseNotation(notation), style })),
    openMap: (mapId = selectMapSummaries(getState())[0].id) =>
      dispatch(openMap(mapId)),
    addNode: (parentText, text) =>
      runCommand(
        addChildNode({ parentId: getId(parentText), nodeId: createId(), text }),
      ),
    setText: (previousText, text) =>
      runCommand(setNodeText(getId(previousText), text)),
  };
}
