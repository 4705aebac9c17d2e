import { configureStore } from '@reduxjs/toolkit';

import { createDocument } from '../model/commands/createDocument';
import {
  documentActions,
  documentReducer,
  selectDocument,
  selectTree,
} from '../model/documentSlice';
import { executeCommand } from '../model/executeCommand';
import { historyReducer } from '../model/history/historySlice';
import { redoEdit, undoEdit } from '../model/history/historyThunks';
import { libraryReducer } from '../model/librarySlice';

/** Parses the notation `Root(A(A1 A2) B)`. */
export function parseNotation(notation) {
  const stack = [{ children: [] }];
  for (const [token] of notation.matchAll(/[()]|[^\s()]+/g)) {
    if (token === '(') {
      stack.push(stack.at(-1).children.at(-1));
    } else if (token === ')') {
      stack.pop();
    } else {
      stack.at(-1).children.push({ text: token, key: token, children: [] });
    }
  }
  return stack[0].children[0];
}

function formatNotation({ record, children }) {
  const text = record.text || '_';
  return children.length > 0
    ? `${text}(${children.map(formatNotation).join(' ')})`
    : text;
}

/** Opens the map `notation` in a store whose repository only records calls. */
export function createCommandHarness(notation, { hasPlus = false } = {}) {
  let time = Date.UTC(2027, 0, 1);
  let idCount = 0;
  const getTime = () => (time += 1000);
  const createContext = deviceId => ({
    time: getTime(),
    deviceId,
    createId: () => `id-${idCount++}`,
  });
  const entitlement = { hasPlus };
  const saveChanges = jest.fn();
  const extraArgument = {
    deviceId: 'local',
    services: { clock: { getTime } },
    mapRepository: { saveChanges },
    canAddPlusContent: () => entitlement.hasPlus,
  };
  const store = configureStore({
    reducer: {
      openMap: documentReducer,
      library: libraryReducer,
      history: historyReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  store.dispatch(
    documentActions.setDocument(
      createDocument(createContext('local'), { root: parseNotation(notation) }),
    ),
  );

  const getDocument = () => selectDocument(store.getState());
  const getTree = () => selectTree(store.getState());
  const getNode = text =>
    getTree().nodes.find(node => node.record.text === text);
  return {
    entitlement,
    saveChanges,
    getDocument,
    getTree,
    getNode,
    getId: text => getNode(text).id,
    getNotation: () => formatNotation(getTree().root),
    setTime: value => (time = value),
    execute: (command, historyKey?) =>
      store.dispatch(executeCommand(command, historyKey)),
    /** Applies `command` as another device would: outside the undo history. */
    executeRemotely(command) {
      const document = getDocument();
      const entries = command({ ...createContext('remote'), document }).map(
        ({ collection, after }) => ({ collection, record: after }),
      );
      store.dispatch(
        documentActions.writeEntries({ mapId: document.map.id, entries }),
      );
    },
    undoEdit: () => store.dispatch(undoEdit()),
    redoEdit: () => store.dispatch(redoEdit()),
  };
}
