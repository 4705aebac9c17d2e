import fc from 'fast-check';

import {
  createCanvasHarness,
  NOTATION,
} from '../../testing/createCanvasHarness';
import { createViewportReplica } from '../viewport/createViewportReplica';
import { createViewportStore } from '../viewport/createViewportStore';
import { createGestureTracker } from './createGestureTracker';
import { selectGesturePolicy } from './selectGesturePolicy';

const INITIAL_VIEWPORT = { x: 0, y: 0, zoom: 1 };
const PAPER_POINT = { x: 0, y: 700 };
const LATE_ANSWER_MS = 100;

afterEach(() => jest.useRealTimers());

const copyMessage = message => JSON.parse(JSON.stringify(message));

/** Connects a controller to a store through two queues, which the test drains. */
function createThreads(controller) {
  const uiQueue = [];
  const jsQueue = [];
  let actionIndex = -1;
  const uiStore = createViewportStore(controller.getState(), state => {
    const snapshot = copyMessage({ state, actionIndex });
    jsQueue.push(() => replica.applySnapshot(snapshot));
  });
  const replica = createViewportReplica(
    controller.getState(),
    (action, index) =>
      uiQueue.push(() => {
        actionIndex = index;
        uiStore.dispatch(copyMessage(action));
      }),
    controller.notifyListeners,
  );
  controller.replaceStore(replica);
  return {
    uiStore,
    uiQueue,
    jsQueue,
    drainQueues() {
      while (jsQueue.length + uiQueue.length > 0) {
        (jsQueue.shift() ?? uiQueue.shift())();
      }
    },
  };
}

async function createPhoneHarness() {
  const canvas = await createCanvasHarness();
  const threads = createThreads(canvas.controller);
  const tracker = createGestureTracker({
    viewportStore: threads.uiStore,
    getPolicy: () => selectGesturePolicy(canvas.getState()),
    emitEvent: event =>
      threads.jsQueue.push(() =>
        canvas.handleGesture(copyMessage(event), (...answer) =>
          threads.uiQueue.push(() => tracker.resolveDrag(...answer)),
        ),
      ),
  });
  const holdPointer = (start, ...points) => {
    tracker.pressPointer({ id: 0, ...start }, true);
    points.forEach(point => tracker.movePointer({ id: 0, ...point }));
  };
  return {
    ...canvas,
    ...threads,
    tracker,
    holdPointer,
    releasePointer: () => tracker.releasePointer({ id: 0, x: 0, y: 0 }),
    getUiViewport: () => threads.uiStore.getState().viewport,
  };
}

describe('a drag whose answer comes from another thread', () => {
  it('never moves the map when the answer is an edit and is in time', async () => {
    const phone = await createPhoneHarness();

    phone.holdPointer(phone.getPoint('A1'), phone.getPoint('C1'));
    expect(phone.getUiViewport()).toEqual(INITIAL_VIEWPORT);
    phone.drainQueues();
    jest.advanceTimersByTime(LATE_ANSWER_MS);
    expect(phone.getUiViewport()).toEqual(INITIAL_VIEWPORT);
    phone.releasePointer();
    phone.drainQueues();

    expect(phone.getNotation()).toBe('R(A(A2 A3) B(B1) C(C1(A1)))');
  });

  it.each([
    ['in time', 0],
    ['late', LATE_ANSWER_MS],
  ])(
    'keeps the distance and inertia of a flick that is answered %s',
    async (_name, delayMs) => {
      const phone = await createPhoneHarness();

      phone.holdPointer(PAPER_POINT, { x: 20, y: 700 }, { x: 60, y: 700 });
      phone.releasePointer();
      phone.tracker.continuePan({ x: 600, y: 0 });
      jest.advanceTimersByTime(delayMs);
      phone.drainQueues();
      jest.advanceTimersByTime(1000);
      phone.drainQueues();

      expect(phone.controller.getViewport().x).toBeCloseTo(60 + 140);
      expect(phone.getNotation()).toBe(NOTATION);
    },
  );

  it('drops a node where the finger ended, and reverts the provisional pan', async () => {
    const phone = await createPhoneHarness();

    phone.holdPointer(phone.getPoint('A1'), phone.getPoint('A1', 0, 30));
    jest.advanceTimersByTime(LATE_ANSWER_MS);
    phone.tracker.movePointer({ id: 0, ...phone.getPoint('C1') });
    phone.releasePointer();
    phone.tracker.continuePan({ x: 600, y: 0 });
    jest.advanceTimersByTime(LATE_ANSWER_MS);
    expect(phone.getUiViewport()).not.toEqual(INITIAL_VIEWPORT);
    phone.drainQueues();
    jest.advanceTimersByTime(1000);

    expect(phone.getNotation()).toBe('R(A(A2 A3) B(B1) C(C1(A1)))');
    expect(phone.getUiViewport()).toEqual(INITIAL_VIEWPORT);
  });

  it('keeps the provisional pan once the user has started another gesture on it', async () => {
    const phone = await createPhoneHarness();

    phone.holdPointer(phone.getPoint('A1'), phone.getPoint('A1', 0, 200));
    jest.advanceTimersByTime(LATE_ANSWER_MS);
    phone.tracker.cancelPointers();
    phone.holdPointer(phone.getPoint('B', 0, 200));
    phone.releasePointer();
    phone.drainQueues();

    expect(phone.getSelectedText()).toBe('B');
    expect(phone.getUiViewport().y).toBeCloseTo(200);
  });

  it('does not pan under a tool whose drags all edit', async () => {
    const phone = await createPhoneHarness();
    phone.setTool({ kind: 'pen' });

    phone.holdPointer(PAPER_POINT, { x: 60, y: 700 });
    jest.advanceTimersByTime(LATE_ANSWER_MS);

    expect(phone.getUiViewport()).toEqual(INITIAL_VIEWPORT);
  });
});

it('times a double tap by its touches, however late they are handled', async () => {
  const phone = await createPhoneHarness();

  for (let index = 0; index < 2; index++) {
    phone.holdPointer(phone.getPoint('A'));
    phone.releasePointer();
    jest.advanceTimersByTime(600);
  }
  phone.drainQueues();

  expect(phone.getSelectedText()).toBe('A');
  expect(phone.getState().editor.textEdit).toBeNull();
});

describe('the replica', () => {
  it('keeps an action on top of an older snapshot, and the identity of its target', async () => {
    const { controller, uiStore, jsQueue, drainQueues } =
      await createPhoneHarness();
    const target = { x: 100, y: 0, zoom: 2 };

    uiStore.dispatch({ kind: 'pan', offset: { x: 0, y: 40 } });
    controller.animateViewport(target);
    jsQueue.shift()();
    expect(controller.getViewport().y).toBe(40);
    expect(controller.getTargetViewport()).toBe(target);
    drainQueues();
    jest.advanceTimersByTime(1000);
    drainQueues();

    expect(controller.getViewport()).toBe(target);
  });

  it('notifies once for the snapshots that were queued together', async () => {
    const { controller, uiStore, drainQueues } = await createPhoneHarness();
    const listener = jest.fn();
    controller.subscribe(listener);

    [1, 2, 3].forEach(x =>
      uiStore.dispatch({ kind: 'pan', offset: { x, y: 0 } }),
    );
    drainQueues();
    jest.advanceTimersByTime(100);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('applies each offset of both threads exactly once, in any interleaving', async () => {
    const { controller } = await createCanvasHarness();
    const stepArbitrary = fc.record({
      kind: fc.constantFrom('uiPan', 'jsCompensation', 'uiTask', 'jsTask'),
      x: fc.integer({ min: 1, max: 100 }),
    });

    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 40 }), steps => {
        const { uiStore, uiQueue, jsQueue, drainQueues } =
          createThreads(controller);
        let expectedX = controller.getViewport().x;
        for (const { kind, x } of steps) {
          const previousX = controller.getViewport().x;
          if (kind === 'uiPan') {
            uiStore.dispatch({ kind: 'pan', offset: { x, y: 0 } });
          } else if (kind === 'jsCompensation') {
            controller.compensateMovement({ x: -x, y: 0 });
          } else {
            (kind === 'uiTask' ? uiQueue : jsQueue).shift()?.();
          }
          expectedX += kind.endsWith('Task') ? 0 : x;
          expect(controller.getViewport().x).toBeGreaterThanOrEqual(previousX);
          expect(controller.getViewport().x).toBeLessThanOrEqual(expectedX);
        }
        drainQueues();

        expect(uiStore.getState().viewport.x).toBe(expectedX);
        expect(controller.getViewport().x).toBe(expectedX);
      }),
      { seed: 1 },
    );
  });
});
