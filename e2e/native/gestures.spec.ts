import { setTimeout } from 'node:timers/promises';

import { offsetPoint } from '../support/pointer';
import { openTripMap } from './support/seedDevice';
import { expect, test } from './support/test';

/** Above the map and below the header. */
const PAPER_POINT = { x: 150, y: 200 };
/** Longer than the recognizer's pan timeout. */
const LATE_ANSWER_MS = 200;

test.beforeEach(async ({ device, app }) => {
  await openTripMap(device, app);
  await app.waitUntilIdle();
});

function expectViewport(app, { x, y, zoom }) {
  return app.waitUntil(() =>
    expect(app.getCanvasViewport()).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      zoom: expect.closeTo(zoom),
    }),
  );
}

function translateViewport(viewport, offsetX, offsetY) {
  return { ...viewport, ...offsetPoint(viewport, offsetX, offsetY) };
}

function expectLevel(app, name, level) {
  return app.waitUntil(() =>
    expect(app.getView('treeitem', name).props.accessibilityHint).toBe(
      `Level ${level}`,
    ),
  );
}

function expectSelection(app, name) {
  return app.waitUntil(() =>
    expect(
      app.getView('treeitem', name).props.accessibilityState.selected,
    ).toBe(true),
  );
}

test('a pan and its inertia move the canvas while the JavaScript thread is blocked', async ({
  device,
  app,
}) => {
  const viewport = app.getCanvasViewport();
  const png = app.captureCanvas();
  const unblockThread = device.appProcess.blockJavaScriptThread();

  const touch = app.startTouch(PAPER_POINT);
  for (const offsetY of [20, 50, 90]) {
    touch.moveTouch(offsetPoint(PAPER_POINT, 10, offsetY));
    await expectViewport(app, translateViewport(viewport, 10, offsetY));
  }
  expect(app.captureCanvas().equals(png)).toBe(false);
  touch.endTouch({ x: 0, y: -600 });
  const endViewport = translateViewport(viewport, 10, 90 - 140);
  await expectViewport(app, endViewport);
  // The accessibility views follow too, so this tap is on the moved node.
  app.startTouch(await app.findCenter('treeitem', 'Tea')).endTouch();
  await unblockThread();

  await expectSelection(app, 'Tea');
  await expectViewport(app, endViewport);
});

test('a pinch zooms while the JavaScript thread is blocked, and is stored afterwards', async ({
  device,
  app,
}) => {
  const { x, y, zoom } = app.getCanvasViewport();
  const center = offsetPoint(PAPER_POINT, 50, 0);
  const scaleViewport = factor => ({
    x: center.x + (x - center.x) * factor,
    y: center.y + (y - center.y) * factor,
    zoom: zoom * factor,
  });
  const unblockThread = device.appProcess.blockJavaScriptThread();

  const left = app.startTouch(offsetPoint(center, -50, 0));
  const right = app.startTouch(offsetPoint(center, 50, 0));
  for (const factor of [1.5, 2, 1.25]) {
    left.moveTouch(offsetPoint(center, -50 * factor, 0));
    right.moveTouch(offsetPoint(center, 50 * factor, 0));
    await expectViewport(app, scaleViewport(factor));
  }
  left.endTouch();
  right.endTouch();
  await unblockThread();
  // A slow thread can store an earlier zoom of the queued pinch first.
  await app.waitUntil(() => {
    const { mapViewports } = JSON.parse(device.storage.get('persist:settings'));
    expect(JSON.parse(mapViewports)[0].zoom).toBeCloseTo(zoom * 1.25);
  });
  device.launchApp();
  await app.findView('treeitem', 'Trip');

  await app.waitUntil(() =>
    expect(app.getCanvasViewport().zoom).toBeCloseTo(zoom * 1.25),
  );
});

test('a drag of a node that is answered late reverts its pan and moves the node', async ({
  device,
  app,
}) => {
  const viewport = app.getCanvasViewport();
  const start = await app.findCenter('treeitem', 'Gear');
  const target = await app.findCenter('treeitem', 'Food');
  const unblockThread = device.appProcess.blockJavaScriptThread();

  const touch = app.startTouch(start);
  touch.moveTouch(offsetPoint(start, 0, 40));
  await expectViewport(app, translateViewport(viewport, 0, 40));
  touch.moveTouch(target);
  await unblockThread();
  await expectViewport(app, viewport);
  touch.endTouch();

  await expectLevel(app, 'Gear', 3);
});

test('a stylus draws and a palm does nothing while the JavaScript thread is blocked', async ({
  device,
  app,
}) => {
  await app.tapButton('Highlighter');
  await app.waitUntilIdle();
  const viewport = app.getCanvasViewport();
  const unblockThread = device.appProcess.blockJavaScriptThread();

  const stylus = app.startTouch({ ...PAPER_POINT, pressure: 0.5 });
  stylus.moveTouch({ ...offsetPoint(PAPER_POINT, 60, 0), pressure: 0.5 });
  await setTimeout(LATE_ANSWER_MS);
  expect(app.getCanvasViewport()).toEqual(viewport);
  stylus.endTouch();
  app.startTouch(offsetPoint(PAPER_POINT, 0, 400)).endTouch();
  await unblockThread();
  await app.waitUntilIdle();

  await app.waitUntil(() =>
    expect(
      app.listNames('button').filter(name => /^Highlighter stroke/.test(name)),
    ).toHaveLength(1),
  );
  expect(app.getCanvasViewport()).toEqual(viewport);
});

test('Fit moves the viewport that a gesture has left', async ({ app }) => {
  // A map this small opens fitted.
  const viewport = app.getCanvasViewport();
  const touch = app.startTouch(PAPER_POINT);
  touch.moveTouch(offsetPoint(PAPER_POINT, 80, 60));
  await expectViewport(app, translateViewport(viewport, 80, 60));
  touch.endTouch();

  await app.tapButton('Fit');

  await expectViewport(app, viewport);
});

test('a long press opens the menu, and a double tap edits', async ({ app }) => {
  const center = await app.findCenter('treeitem', 'Food');
  const touch = app.startTouch(center);
  await expectSelection(app, 'Food');
  touch.endTouch();
  await app.tapElement('menuitem', 'Fold');
  await app.expectNames('treeitem', ['Trip', 'Food', 'Gear']);
  await app.waitUntilIdle();

  const point = await app.findCenter('treeitem', 'Trip');
  app.startTouch(point).endTouch();
  app.startTouch(point).endTouch();

  const keyboard = await app.waitForKeyboard();
  expect(keyboard.getFocusedInput().state.text).toBe('Trip');
});

test('the preview of a version pans while the JavaScript thread is blocked, and takes taps', async ({
  device,
  app,
}) => {
  const touch = app.startTouch(await app.findCenter('treeitem', 'Gear'));
  await expectSelection(app, 'Gear');
  touch.endTouch();
  await app.tapElement('menuitem', 'Cut');
  await app.tapButton('More');
  await app.tapElement('menuitem', 'History');
  await app.findView('treeitem', 'Gear');
  await app.waitUntilIdle();
  const viewport = await app.waitUntil(app.getCanvasViewport);
  const start = await app.findCenter('treeitem', 'Gear');
  const unblockThread = device.appProcess.blockJavaScriptThread();

  const panTouch = app.startTouch(start);
  panTouch.moveTouch(offsetPoint(start, 0, 40));
  await expectViewport(app, translateViewport(viewport, 0, 40));
  panTouch.endTouch();
  await unblockThread();
  await app.tapElement('treeitem', 'Gear');

  await expectSelection(app, 'Gear');
});
