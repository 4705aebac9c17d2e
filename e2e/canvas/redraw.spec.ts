import {
  addNode,
  addNote,
  drawStroke,
  editNode,
  getNodeCenter,
  panNodeTo,
  pressKeys,
  selectNode,
  tapButton,
  waitForCanvas,
} from '../support/canvas';
import {
  captureScene,
  listDifferentPixels,
  rasterizeImage,
} from '../support/images';
import { createOutline, getButton } from '../support/library';
import { openSeededMap } from '../support/openSeededMap';
import { dragPointer, offsetPoint } from '../support/pointer';
import { seedMaps } from '../support/seed';
import { expect, test } from '../support/test';

/** Skia antialiases a curve slightly differently where a block clips it. */
const INK_TOLERANCE = 70;
const MAX_DIFFERENT_PIXEL_COUNT = 15;

async function readCanvas(page) {
  await waitForCanvas(page);
  const content = await captureScene(page);
  return rasterizeImage(page, { name: 'canvas.png', content });
}

/** Replaces every tile, by a resize at another pixel ratio and one back. */
async function redrawCanvas(page) {
  for (const factor of [2, 1 / 2]) {
    await page.evaluate(ratioFactor => {
      window.devicePixelRatio *= ratioFactor;
      const { style } = document.querySelector('[data-testid="scene-view"]');
      style.bottom = ratioFactor > 1 ? '1px' : '0';
    }, factor);
    await waitForCanvas(page);
  }
}

async function expectRedrawToMatch(page, stepName) {
  const image = await readCanvas(page);
  await redrawCanvas(page);
  expect(
    listDifferentPixels(image, await readCanvas(page), INK_TOLERANCE).length,
    stepName,
  ).toBeLessThanOrEqual(MAX_DIFFERENT_PIXEL_COUNT);
}

test.use({ deviceScaleFactor: 1.25, viewport: { width: 900, height: 640 } });

test('partial redraws leave the picture of a complete one', async ({
  page,
}) => {
  await openSeededMap(
    page,
    'Trip(Food(Ramen Sushi Tea) Stay(Hotel Inn) Sights)',
  );
  const steps = {
    add: () => addNode(page, 'Food', 'Street stalls'),
    edit: () => editNode(page, 'Food', 'Food and drink'),
    undo: () => pressKeys(page, 'Control+z'),
    select: () => selectNode(page, 'Hotel'),
    stroke: () => drawStroke(page, { x: 150, y: 150 }, { x: 700, y: 420 }),
    note: () => addNote(page, 'Book early', { x: 450, y: 180 }),
    async drag() {
      const start = await getNodeCenter(page, 'Sights');
      await dragPointer(page, start, offsetPoint(start, 10, 90));
    },
    async offscreenEdit() {
      const center = await getNodeCenter(page, 'Trip');
      await selectNode(page, 'Trip');
      await panNodeTo(page, 'Trip', { x: 20, y: 620 });
      await pressKeys(page, 'Control+z');
      await panNodeTo(page, 'Trip', center);
    },
    zoom: () => pressKeys(page, 'Control+- Control+-'),
  };

  for (const [stepName, runStep] of Object.entries(steps)) {
    await runStep();
    await expectRedrawToMatch(page, stepName);
  }
});

test('a map shows nothing of the one opened before it', async ({ page }) => {
  await seedMaps(page, [
    { root: createOutline('Trip', ['Food', 'Stay', 'Sights']) },
    { root: createOutline('Plan') },
  ]);
  await page.goto('/?screen=maps');
  await getButton(page, 'Trip').click();
  await waitForCanvas(page);
  await tapButton(page, 'Back');

  await getButton(page, 'Plan').click();

  await expectRedrawToMatch(page, 'open');
});

test('a pan shows what the first frame left out beyond the window', async ({
  page,
}) => {
  const leaves = Array.from({ length: 30 }, (_, index) => `Leaf${index}`);
  const branches = [...'ABCDEFGH'].map(name => `${name}(${leaves.join(' ')})`);
  await openSeededMap(page, `Trip(${branches.join(' ')})`);
  const center = await getNodeCenter(page, 'Trip');

  for (const offsetY of [150, -150]) {
    await panNodeTo(page, 'Trip', offsetPoint(center, 0, offsetY));
    await expectRedrawToMatch(page, `offsetY ${offsetY}`);
  }
});
