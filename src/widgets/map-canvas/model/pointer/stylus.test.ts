import { editorActions } from '@entities/editor/model/editorSlice';

import { createCanvasHarness } from '../../testing/createCanvasHarness';
import { createGestureCallbacks } from './createGestureCallbacks';

jest.mock('react-native-gesture-handler', () => ({
  PointerType: { MOUSE: 2 },
}));

const INITIAL_VIEWPORT = { x: 0, y: 0, zoom: 1 };

afterEach(() => jest.useRealTimers());

async function createStylusHarness() {
  const canvas = await createCanvasHarness();
  const { tracker } = canvas;
  canvas.setTool({ kind: 'pen' });
  return {
    ...canvas,
    listRecords: () => canvas.getTree().decorations.map(({ record }) => record),
    drawWithStylus(interruptStroke = () => {}) {
      tracker.pressStylus({ x: 0, y: 500, pressure: 0.2 });
      tracker.moveStylus({ x: 30, y: 500, pressure: 0.556 });
      interruptStroke();
      tracker.moveStylus({ x: 60, y: 530, pressure: 0.9 });
      tracker.releaseStylus({ x: 60, y: 530 });
    },
  };
}

it('stores the points, pressures and width of the live stroke', async () => {
  const canvas = await createStylusHarness();
  canvas.dispatch(editorActions.setToolOptions({ strokeWidths: { pen: 6 } }));

  canvas.drawWithStylus();

  const [{ record, position }] = canvas.getScene().decorations;
  const [{ points, ...liveFields }] = canvas.setLiveStroke.mock.calls.at(-2);
  expect(record).toMatchObject({
    ...liveFields,
    pressures: [0.2, 0.56, 0.9],
    strokeWidth: 6,
  });
  expect(
    record.points.map(
      (value, index) => value + position[index % 2 ? 'y' : 'x'],
    ),
  ).toEqual(points.map(value => expect.closeTo(value, 0.5)));
});

it('ignores a palm that lands before or during a stroke, slides and is cancelled', async () => {
  const canvas = await createStylusHarness();
  const { tracker } = canvas;

  canvas.holdPointer({ x: 200, y: 700 }, { x: 210, y: 700 });
  canvas.drawWithStylus(() => {
    tracker.pressPointer({ id: 1, x: 250, y: 700 }, true);
    tracker.movePointer({ id: 0, x: 400, y: 700 });
    tracker.movePointer({ id: 1, x: 600, y: 700 });
    tracker.cancelPointers();
  });
  tracker.movePointer({ id: 1, x: 0, y: 700 });
  tracker.releasePointer({ id: 1, x: 0, y: 700 });
  canvas.performGesture({ x: 200, y: 700 }, { x: 212, y: 708 });

  expect(canvas.listRecords().map(({ pressures }) => pressures.length)).toEqual(
    [3],
  );
  expect(canvas.controller.getViewport()).toEqual(INITIAL_VIEWPORT);
});

it('pans with a finger after a stylus stroke, until finger drawing is turned on', async () => {
  const canvas = await createStylusHarness();
  const dragFinger = () =>
    canvas.performGesture({ x: 0, y: 700 }, { x: 80, y: 700 });

  canvas.drawWithStylus();
  dragFinger();
  expect(canvas.listRecords()).toHaveLength(1);
  canvas.dispatch(editorActions.setToolOptions({ touchMode: 'draw' }));
  canvas.drawWithStylus();
  dragFinger();

  expect(canvas.listRecords()).toHaveLength(3);
  expect(canvas.controller.getViewport().x).toBe(80);
});

it('reads a stylus from the event sequence of Gesture Handler', async () => {
  const canvas = await createStylusHarness();
  const callbacks = createGestureCallbacks(canvas.tracker);
  const createEvent = (id, x, numberOfTouches) => ({
    changedTouches: [{ id, x, y: 500 }],
    numberOfTouches,
    pointerType: 0,
  });

  callbacks.onTouchesDown(createEvent(0, 0, 1));
  callbacks.onBegin({ stylusData: { pressure: 0.3 } });
  callbacks.onTouchesDown(createEvent(1, 300, 2));
  callbacks.onUpdate({ stylusData: { pressure: 1.2 } });
  callbacks.onTouchesMove(createEvent(0, 40, 2));
  callbacks.onTouchesUp(createEvent(0, 40, 1));
  callbacks.onUpdate({ stylusData: { pressure: 1.2 } });
  callbacks.onTouchesMove(createEvent(1, 400, 1));
  callbacks.onTouchesUp(createEvent(1, 400, 0));

  expect(canvas.listRecords()).toMatchObject([
    { points: [-20, 0, 20, 0], pressures: [0.3, 1] },
  ]);
  expect(canvas.controller.getViewport()).toEqual(INITIAL_VIEWPORT);
});
