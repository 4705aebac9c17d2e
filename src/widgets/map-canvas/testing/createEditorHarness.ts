import {
  editorActions,
  editorReducer,
} from '@entities/editor/model/editorSlice';
import {
  selectionActions,
  selectSelectedNode,
} from '@entities/map/model/selectionSlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { addVector } from '@entities/scene/lib/geometry/points';
import { getRectCenter } from '@entities/scene/lib/geometry/rects';

import { selectScene } from '../model/selectScene';

/** Opens the map `notation`, such as `Root(A(A1 A2) B)`, in a store with the editor. */
export async function createEditorHarness(notation) {
  const { store } = await createTestStore({
    reducers: { editor: editorReducer },
  });
  const driver = createMapDriver(() => store);
  driver.createMap(notation);
  const getScene = () => selectScene(store.getState());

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
      store.dispatch(
        selectionActions.setSelection({ kind: 'node', id: driver.getId(text) }),
      ),
    setTool: tool => store.dispatch(editorActions.setTool(tool)),
  };
}
