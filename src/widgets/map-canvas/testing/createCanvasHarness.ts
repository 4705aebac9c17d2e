import { createViewportController } from '../model/createViewportController';
import { createGestureHandlers } from '../model/pointer/createGestureHandlers';
import { createGestureTracker } from '../model/pointer/createGestureTracker';
import { selectGesturePolicy } from '../model/pointer/selectGesturePolicy';
import { createEditorHarness } from './createEditorHarness';

export const NOTATION = 'R(A(A1 A2 A3) B(B1) C(C1))';

/** The viewport starts as the identity, so screen and map points are equal. */
export async function createCanvasHarness(
  area = { x: -900, y: -900, width: 1800, height: 1800 },
) {
  const editor = await createEditorHarness(NOTATION);
  jest.useFakeTimers();
  const controller = createViewportController();
  controller.setEnvironment({ area, isMotionReduced: false });
  const setLiveOverlay = jest.fn();
  const setLiveStroke = jest.fn();
  const setPreviewTree = jest.fn();
  const { handleGesture } = createGestureHandlers({
    store: editor.store,
    controller,
    setLiveOverlay,
    setLiveStroke,
    setPreviewTree,
    setDraggingSelection: jest.fn(),
  });
  const tracker = createGestureTracker({
    viewportStore: controller,
    getPolicy: () => selectGesturePolicy(editor.getState()),
    emitEvent: event => handleGesture(event, tracker.resolveDrag),
  });
  const holdPointer = (start, ...points) => {
    tracker.pressPointer({ id: 0, ...start }, true);
    points.forEach(point => tracker.movePointer({ id: 0, ...point }));
  };
  const releasePointer = () => tracker.releasePointer({ id: 0, x: 0, y: 0 });
  const performGesture = (...points) => {
    holdPointer(...points);
    releasePointer();
  };
  return {
    ...editor,
    controller,
    tracker,
    handleGesture,
    setLiveOverlay,
    setLiveStroke,
    setPreviewTree,
    holdPointer,
    releasePointer,
    performGesture,
  };
}
