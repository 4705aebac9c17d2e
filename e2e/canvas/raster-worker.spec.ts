import {
  countPixels,
  getElementBox,
  getNode,
  isInkPixel,
  pressKeys,
  selectNode,
  waitForCanvas,
} from '../support/canvas';
import { openSeededMap } from '../support/openSeededMap';
import { expect, test } from '../support/test';

const OUTLINE =
  'Trip(Food(Ramen(Miso Salt) Sushi(Tuna Eel Egg) Tea(Green Black)) Stay(Hotel Inn) Sights(Zoo Park Tower Castle Shrine))';

// A change of most tiles then exceeds what the main thread rasterizes.
test.use({ deviceScaleFactor: 4, viewport: { width: 900, height: 640 } });

/** Holds the messages to workers. The returned function delivers them. */
async function suspendWorkers(page) {
  const resume = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const calls = [];
    Worker.prototype.postMessage = function (...parameters) {
      calls.push(() => postMessage.apply(this, parameters));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      calls.forEach(call => call());
    };
  });
  return () => resume.evaluate(resumeWorkers => resumeWorkers());
}

const getView = page => page.getByTestId('scene-view');

/** Waits until the tiles around the window are rasterized too. */
async function waitForPrefetch(page) {
  let tileCount;
  await expect(async () => {
    const previousCount = tileCount;
    tileCount = await getView(page).locator('canvas').count();
    expect(tileCount).toBe(previousCount);
  }).toPass({ intervals: [1500] });
}

test('a pan and a zoom move the tiles without the worker', async ({ page }) => {
  await openSeededMap(page, OUTLINE);
  await waitForPrefetch(page);
  const initialBox = await getElementBox(page, getNode(page, 'Trip'));
  const resumeWorkers = await suspendWorkers(page);

  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, 600);
  await pressKeys(page, 'Control+-');

  await expect(async () => {
    const box = await getNode(page, 'Trip').boundingBox();
    expect(box.y).toBeLessThan(initialBox.y - 100);
    expect(box.width).toBeLessThan(initialBox.width * 0.9);
    expect(await countPixels(page, box, isInkPixel)).toBeGreaterThan(
      box.width * box.height * 0.4,
    );
  }).toPass({ timeout: 20_000 });
  await expect(getView(page)).toHaveAttribute('aria-busy', 'true');
  await resumeWorkers();
  await expect(getView(page)).toHaveAttribute('aria-busy', 'false');
});

test('a typed label stays on screen while the next edit waits for the worker', async ({
  page,
}) => {
  await openSeededMap(page, OUTLINE);
  await selectNode(page, 'Food');
  await page.keyboard.type('Noodles');
  await waitForCanvas(page);
  await waitForPrefetch(page);
  const box = await getElementBox(page, getNode(page, 'Noodles'));
  const typedPixelCount = await countPixels(page, box, isInkPixel);
  const resumeWorkers = await suspendWorkers(page);

  await page.keyboard.press('Tab');

  await expect(getView(page)).toHaveAttribute('aria-busy', 'true');
  expect(await countPixels(page, box, isInkPixel)).toBeGreaterThan(
    typedPixelCount / 2,
  );
  await resumeWorkers();
  await expect(getView(page)).toHaveAttribute('aria-busy', 'false');
});
