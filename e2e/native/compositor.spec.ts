import { createTestDocument } from '@entities/map/testing/generateDocument';

import { panNodeTo } from '../support/canvas';
import { captureScene } from '../support/images';
import { createOutline } from '../support/library';
import { openSeededMap } from '../support/openSeededMap';
import { dispatchTouch, offsetPoint, tapControl } from '../support/pointer';
import { openTripMap } from './support/seedDevice';
import { expect, test } from './support/test';
import { listAncestors } from './views/viewKinds';

/** Large enough that both open the map at zoom 1. */
const WINDOW_SIZE = { width: 1024, height: 768 };
/** Skia antialiases an edge differently where the border of a tile clips it. */
const CHANNEL_TOLERANCE = 64;
const MAX_DIFFERENT_PIXEL_COUNT = 8;

test.use({ viewport: WINDOW_SIZE, hasTouch: true, isMobile: true });

function countDifferentPixels(canvasKit, ...pngFiles) {
  const [first, second] = pngFiles.map(png => {
    const image = canvasKit.MakeImageFromEncoded(png);
    const colorSpace = canvasKit.ColorSpace.SRGB;
    const pixels = image.readPixels(0, 0, {
      ...image.getImageInfo(),
      colorSpace,
    });
    image.delete();
    return pixels;
  });
  expect(first.length).toBe(second.length);
  const pixelIndexes = new Set();
  first.forEach((value, offset) => {
    if (Math.abs(value - second[offset]) > CHANNEL_TOLERANCE) {
      pixelIndexes.add(offset >> 2);
    }
  });
  return pixelIndexes.size;
}

test('the phone’s compositor draws the same pixels as the web’s @ios', async ({
  device,
  app,
  page,
  engines,
}) => {
  const document = createTestDocument({
    root: createOutline('Trip', [
      createOutline('Food', ['お茶', 'Rice'], {
        decorations: [
          {
            kind: 'sticker',
            stickerId: 'star',
            color: 'yellow',
            dx: 0,
            dy: -70,
          },
        ],
      }),
      createOutline('Gear', ['Camera'], {
        decorations: [
          { kind: 'note', text: 'Charge it', color: 'yellow', dx: 0, dy: 110 },
        ],
      }),
    ]),
  });
  Object.assign(device.windowSize, WINDOW_SIZE);
  await openTripMap(device, app, document);
  await openSeededMap(page, document);
  await app.waitUntilIdle();
  // The web snaps its viewport to whole pixels, so the phone pans onto them.
  const { transform } = listAncestors(
    await app.findView('treeitem', 'Trip'),
  ).find(({ props }) => props.transform).props;
  const { translateX, translateY } = Object.assign({}, ...transform);
  const start = offsetPoint(await app.findCenter('treeitem', 'Trip'), 0, -200);
  const panTouch = app.startTouch(start);
  panTouch.moveTouch(
    offsetPoint(start, -(translateX % 1), -30 - (translateY % 1)),
  );
  panTouch.endTouch();
  await app.waitUntilIdle();
  const center = await app.findCenter('treeitem', 'Trip');
  await panNodeTo(page, 'Trip', center);

  const expectSamePixels = async stepName => {
    await expect(async () => {
      const webPng = await captureScene(page);
      expect(
        countDifferentPixels(engines.canvasKit, app.captureCanvas(), webPng),
        stepName,
      ).toBeLessThanOrEqual(MAX_DIFFERENT_PIXEL_COUNT);
    }).toPass({ timeout: 30_000 });
  };
  const tapOnBoth = async (role, name) => {
    await app.tapElement(role, name);
    await tapControl(page, role, name);
  };
  const dragOnBoth = async (stepName, from, offsets) => {
    const previousPng = app.captureCanvas();
    const points = offsets.map(offset => offsetPoint(from, ...offset));
    const touch = app.startTouch(from);
    points.forEach(touch.moveTouch);
    // A pause before the first move would be a long press.
    await Promise.all([
      dispatchTouch(page, 'touchStart', [from]),
      dispatchTouch(page, 'touchMove', [points[0]]),
    ]);
    for (const point of points.slice(1)) {
      await dispatchTouch(page, 'touchMove', [point]);
    }
    await app.waitUntil(() =>
      expect(app.captureCanvas().equals(previousPng)).toBe(false),
    );
    await expectSamePixels(`${stepName}, before release`);
    touch.endTouch();
    await dispatchTouch(page, 'touchEnd');
    await app.waitUntilIdle();
    await expectSamePixels(`${stepName}, after release`);
  };
  const strokeOffsets = [40, 80, 120, 160].map(x => [x, (x % 80) / 2]);

  await expectSamePixels('map');
  const { x, y } = await app.findCenter('treeitem', 'Rice');
  await dragOnBoth('drag', { x: Math.round(x), y: Math.round(y) }, [
    [20, 40],
    [40, 120],
  ]);
  await tapOnBoth('button', 'Highlighter');
  await dragOnBoth('highlighter', offsetPoint(center, -80, -9), strokeOffsets);
  await tapOnBoth('radio', 'Pen');
  await dragOnBoth('pen', offsetPoint(center, -80, -120), strokeOffsets);
});
