import { handleKeyPress } from '@entities/editor/model/actions/handleKeyPress';
import {
  editorActions,
  editorReducer,
} from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { reviewReducer } from '@entities/review/model/reviewSlice';
import { addVector } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';
import { estimatedFontStore } from '@entities/scene/testing/estimatedFontStore';
import { settingsReducer } from '@entities/settings/model/settingsSlice';
import { presentationReducer } from '@features/present-map/model/presentationSlice';
import { ACTION_TABLE } from '@screens/config/editor-actions/actionTable';
import { createMemoryClipboardService } from '@shared/services/clipboard/testing/createMemoryClipboardService';

import { readScene } from '../model/readScene';

/** Opens the map `notation`, such as `Root(A(A1 A2) B)`, in a store with the editor. */
export async function createEditorHarness(notation) {
  const { store } = await createTestStore({
    reducers: {
      editor: editorReducer,
      presentation: presentationReducer,
      review: reviewReducer,
      settings: settingsReducer,
    },
    services: { clipboard: createMemoryClipboardService() },
    dependencies: { fontStore: estimatedFontStore },
  });
  const driver = createMapDriver(() => store);
  driver.createMap(notation);
  const getScene = () => store.dispatch(readScene());

  return {
    ...driver,
    store,
    getScene,
    getPoint: (text, x = 0, y = 0) =>
      addVector(getRectCenter(getScene().nodesById.get(driver.getId(text))), {
        x,
        y,
      }),
    getSelectedText: () => selectSelectedNode(store.getState())?.record.text,
    selectNode: text =>
      store.dispatch(selectionActions.setNode(driver.getId(text))),
    pressKey: (key, fields = {}, focusScope = 'map') =>
      store.dispatch(
        handleKeyPress(
          ACTION_TABLE,
          {
            key,
            altKey: false,
            ctrlKey: false,
            metaKey: false,
            shiftKey: false,
            ...fields,
          },
          focusScope,
        ),
      ),
    setTool: tool => store.dispatch(editorActions.setTool(tool)),
  };
}
