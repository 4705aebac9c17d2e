import { editorActions } from '@entities/editor/model/editorSlice';
import {
  containsRect,
  getRectCenter,
  inflateRect,
} from '@entities/scene/lib/geometry/rects';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import { selectCoveredNodeIds } from '@features/study-map/model/studySelectors';

import { alignPoints, convertToMapRect } from '../lib/viewportMath';
import { createEditorHarness } from '../testing/createEditorHarness';
import { applyViewportRequest } from './applyViewportRequest';
import { createViewportController } from './createViewportController';

const area = { x: 0, y: 0, width: 300, height: 300 };

it('covers a collapsed subtree in study mode, and then returns to its root', async () => {
  const editor = await createEditorHarness('R(A(B(C(D(E(F(G)))))))');
  const controller = createViewportController();
  controller.setEnvironment({ area, isMotionReduced: true });
  editor.dispatch(toggleNodeCollapse(editor.getId('A')));
  const document = editor.getDocument();

  editor.dispatch(editorActions.startStudy());
  const studyScene = editor.getScene();
  expect(selectCoveredNodeIds(editor.getState()).size).toBe(6);
  controller.setViewport(
    alignPoints(editor.getPoint('G'), getRectCenter(area), 1),
  );
  editor.dispatch(editorActions.stopStudy());
  applyViewportRequest(
    controller,
    editor.getState().editor.viewportRequest,
    editor.getScene(),
    studyScene,
  );

  const visibleRect = convertToMapRect(controller.getViewport(), area);
  expect(
    listNodesInRect(editor.getScene(), visibleRect).map(({ id }) => id),
  ).toContain(editor.getId('A'));
  expect(editor.getDocument()).toBe(document);
});

it.each([
  ['Trip(Temples Food Hotels)', true],
  ['Trip(Temples(Nara) Food Hotels)', false],
])(
  'editing %s on a phone zooms out to the whole map: %s',
  async (notation, expected) => {
    const editor = await createEditorHarness(notation);
    const phoneArea = { ...area, width: 366 };
    const controller = createViewportController();
    controller.setEnvironment({ area: phoneArea, isMotionReduced: true });
    controller.setViewport({ ...getRectCenter(phoneArea), zoom: 1 });
    const element = { kind: 'node', id: editor.getId('Hotels') };

    applyViewportRequest(
      controller,
      { kind: 'focus', element },
      editor.getScene(),
    );

    const visibleRect = convertToMapRect(controller.getViewport(), phoneArea);
    expect(
      containsRect(inflateRect(visibleRect, 1), editor.getScene().bounds),
    ).toBe(expected);
  },
);
