import { setImmediate, setTimeout } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { listAccessibleElements } from '../views/accessibility';
import { findViewAtPoint, getViewCenter } from '../views/viewGeometry';
import {
  isScrollView,
  listAncestors,
  listDescendants,
  readText,
} from '../views/viewKinds';
import { startTouch } from './startTouch';

const TIMEOUT_MS = 30_000;
const RETRY_INTERVAL_MS = 15;
const IDLE_INTERVAL_COUNT = 8;

/** Drives the app by role and accessible name. A name is exact text or a RegExp. */
export function createAppDriver(device) {
  /** Resolves with the first result that `attempt` returns without throwing. */
  const waitUntil = async attempt => {
    const deadline = performance.now() + TIMEOUT_MS;
    for (;;) {
      try {
        return attempt();
      } catch (error) {
        if (device.errors.length > 0 || performance.now() > deadline) {
          const lines = listElements().map(
            ({ role, name }) => `${role}: ${name}`,
          );
          throw new Error(
            `${[error.message, ...device.errors].join('\n')}\nThe screen has:\n${lines.join('\n')}`,
            { cause: error },
          );
        }
        await setTimeout(RETRY_INTERVAL_MS);
      }
    }
  };

  const getViewTree = () => device.appProcess.viewTree;
  const listElements = () =>
    listAccessibleElements(getViewTree().getRootView());

  const findLastView = name =>
    listDescendants(getViewTree().getRootView()).findLast(
      ({ viewName }) => viewName === name,
    );

  /** Returns the match nearest to the top of the window. */
  const getView = (role, name) => {
    const [match] = listElements()
      .filter(
        element =>
          element.role === role &&
          (name instanceof RegExp
            ? name.test(element.name)
            : name === element.name),
      )
      .sort(
        (first, second) =>
          getViewCenter(first.view).y - getViewCenter(second.view).y,
      );
    if (!match) {
      throw new Error(`No element has role ${role} and name ${name}`);
    }
    return match.view;
  };

  const scrollIntoView = view => {
    for (const scrollView of listAncestors(view.parent).filter(isScrollView)) {
      const { state, frame, children } = scrollView;
      const contentSize = children.at(-1).frame;
      const computeOffset = (axis, extent) =>
        Math.max(
          0,
          Math.min(
            contentSize[extent] - frame[extent],
            (state.contentOffset?.[axis] ?? 0) +
              getViewCenter(view)[axis] -
              getViewCenter(scrollView)[axis],
          ),
        );
      state.contentOffset = {
        x: computeOffset('x', 'width'),
        y: computeOffset('y', 'height'),
      };
    }
  };

  const getTouchPoint = (role, name) => {
    const view = getView(role, name);
    scrollIntoView(view);
    const point = getViewCenter(view);
    const { getRootView, keyboard } = getViewTree();
    // An element of the map is drawn, and its gesture detector takes the touch.
    const receiver =
      listAncestors(view).find(({ props }) => props.handlerTags) ?? view;
    if (
      view.props.accessibilityState?.disabled ||
      point.y > device.windowSize.height - keyboard.height ||
      !listAncestors(findViewAtPoint(getRootView(), point)).includes(receiver)
    ) {
      throw new Error(
        `The ${role} with name ${name} at ${JSON.stringify(point)} is disabled or covered`,
      );
    }
    return point;
  };

  const waitForKeyboard = () =>
    waitUntil(() => {
      const { keyboard } = getViewTree();
      if (!keyboard.getFocusedInput()) {
        throw new Error('No text input has the focus');
      }
      return keyboard;
    });

  const app = {
    waitUntil,
    waitForKeyboard,
    getView,
    findView: (role, name) => waitUntil(() => getView(role, name)),
    findCenter: async (role, name) =>
      getViewCenter(await app.findView(role, name)),
    findText: async (role, name) =>
      readText((await app.findView(role, name)).node),
    /** React Navigation starts a screen's id with the name of its route. */
    getRouteName: () => findLastView('RNSScreen').props.screenId.split('-')[0],
    expectRoute: expectedName =>
      waitUntil(() => expect(app.getRouteName()).toBe(expectedName)),
    captureCanvas: () =>
      device.appProcess.captureView(findLastView('SkiaPictureView')),
    /** Returns the viewport with which the Skia view draws the map. */
    getCanvasViewport() {
      const { translateX, translateY, scale } =
        device.appProcess.readViewTransform(findLastView('SkiaPictureView'));
      return { x: translateX, y: translateY, zoom: scale };
    },
    /** Resolves when React has committed nothing for several timer turns. */
    async waitUntilIdle() {
      for (let idleCount = 0; idleCount < IDLE_INTERVAL_COUNT;) {
        const rootView = getViewTree().getRootView();
        await setTimeout(RETRY_INTERVAL_MS);
        idleCount =
          rootView === getViewTree().getRootView() ? idleCount + 1 : 0;
      }
    },
    /** Waits for the input of a new node, and types into it. */
    async typeInEmptyField(text) {
      const { keyboard } = getViewTree();
      await waitUntil(() =>
        expect(keyboard.getFocusedInput()?.state.text).toBe(''),
      );
      await app.typeText(text);
    },
    listNames: role =>
      listElements()
        .filter(element => element.role === role)
        .map(element => element.name),
    expectNames: (role, expectedNames) =>
      waitUntil(() => expect(app.listNames(role)).toEqual(expectedNames)),
    startTouch: point => startTouch(device, point),
    /** Fails if another view or the keyboard stays over the element. */
    async tapElement(role, name) {
      await waitUntil(() =>
        app.startTouch(getTouchPoint(role, name)).endTouch(),
      );
      await setImmediate();
    },
    tapButton: name => app.tapElement('button', name),
    /** Types into the focused input. `\n` is the Return key. */
    async typeText(text) {
      for (const character of text) {
        const keyboard = await waitForKeyboard();
        if (character === '\n') {
          keyboard.pressReturn();
        } else {
          keyboard.insertText(character);
        }
        await setImmediate();
      }
    },
  };
  return app;
}
